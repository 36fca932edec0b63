/** Returns the UTF-8 bytes of `text`. */
export const encodeText = text => new TextEncoder().encode(text);
