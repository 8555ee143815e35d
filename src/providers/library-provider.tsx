import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { useStore } from 'zustand';

import type { LibraryState } from '@/store/library-state';
import { createLibraryStore, type LibraryStore } from '@/store/library-store';

import { useServices } from './services-context';

const LibraryContext = createContext<LibraryStore | null>(null);

export function LibraryProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, createId } = useServices();
  const [store] = useState(() => createLibraryStore(storage, createId));
  return <LibraryContext value={store}>{children}</LibraryContext>;
}

/** Returns the store, to pass to an action. It does not subscribe the component. */
export function useLibraryStore(): LibraryStore {
  const store = use(LibraryContext);
  if (store === null) throw new Error('useLibraryStore requires a LibraryProvider ancestor');
  return store;
}

/** `selectValue` runs after every write and must return a stable value: derive with useMemo. */
export function useLibrary<Value>(selectValue: (state: LibraryState) => Value): Value {
  return useStore(useLibraryStore(), selectValue);
}
