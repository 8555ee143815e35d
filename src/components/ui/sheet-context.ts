import { createContext } from 'react';

/** True inside a Sheet, whose text inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);
