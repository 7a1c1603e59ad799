import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkService } from '@/src/services/services';
import type { TapeOrigin } from '@/src/tape/types';

const NOTICE_DURATION_MS = 4000;

/** State that several screens share and that is not stored. */
export type SessionState = {
  isOnline: boolean;
  libraryTab: TapeOrigin;
  /** A short message that floats over the focused screen. */
  notice: string | null;
  setLibraryTab(libraryTab: TapeOrigin): void;
  showNotice(notice: string): void;
};

export function createSessionStore(
  network: NetworkService,
  initialTab: TapeOrigin
): StoreApi<SessionState> {
  let noticeTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<SessionState>((set) => ({
    isOnline: true,
    libraryTab: initialTab,
    notice: null,
    setLibraryTab: (libraryTab) => set({ libraryTab }),
    showNotice(notice) {
      clearTimeout(noticeTimer);
      noticeTimer = setTimeout(() => set({ notice: null }), NOTICE_DURATION_MS);
      set({ notice });
    },
  }));

  network.subscribe((isOnline) => store.setState({ isOnline }));
  return store;
}
