import {createContext, use} from 'react';

export const WindowLayoutContext = createContext(null);

/**
 * Returns the size of the app's root view. Use it in place of `Dimensions`, which on iPadOS can
 * describe the external display.
 * @returns {{width: number, height: number, isCompact: boolean, isNarrow: boolean, rootRef: object}}
 */
export function useWindowLayout() {
  return use(WindowLayoutContext);
}
