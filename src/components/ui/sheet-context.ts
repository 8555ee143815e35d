import { createContext, type Dispatch, type SetStateAction } from 'react';

/** True inside a Sheet, whose text inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);

/** True while a Sheet covers the screen. */
export const HasOpenSheetContext = createContext(false);

export const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);
