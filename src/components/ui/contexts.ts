import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** The bottom padding that keeps a screen's scrolling content clear of the tab bar or home bar. */
export const BottomInsetContext = createContext(0);
