/** iPadOS apps decode pasted or dropped HTML as Latin-1 unless it declares a charset. */
export const addCharset = html => `<meta charset="utf-8">${html}`;
