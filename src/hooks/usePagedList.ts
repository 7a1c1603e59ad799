import { useEffect, useEffectEvent, useState } from 'react';

import type { Page, StreamingFailure, StreamingResult } from '@/src/streaming/types';

type PagedState<Item> = Page<Item> & { isLoading: boolean; failure: StreamingFailure | null };

export type PagedList<Item> = PagedState<Item> & {
  /** Loads the next page, or retries the page that failed. */
  loadNextPage(): void;
};

function applyPageResult<Item>(
  state: PagedState<Item>,
  result: StreamingResult<Page<Item>>
): PagedState<Item> {
  if (!result.ok) {
    return { ...state, isLoading: false, failure: result.error };
  }
  const { items, nextOffset } = result.value;
  // A page of only null entries adds nothing to scroll to, so the next one loads at once.
  const isLoading = items.length === 0 && nextOffset !== null;
  return { items: [...state.items, ...items], nextOffset, isLoading, failure: null };
}

/**
 * Loads the first page on mount. To show another list, remount with a new `key`: that aborts the
 * request in flight, so a slow earlier response can never replace a later one.
 */
export function usePagedList<Item>(
  fetchPage: (offset: number, signal: AbortSignal) => Promise<StreamingResult<Page<Item>>>
): PagedList<Item> {
  const [state, setState] = useState<PagedState<Item>>({
    items: [],
    nextOffset: 0,
    isLoading: true,
    failure: null,
  });
  const requestPage = useEffectEvent(fetchPage);
  const requestedOffset = state.isLoading ? state.nextOffset : null;

  useEffect(() => {
    if (requestedOffset === null) {
      return;
    }
    const controller = new AbortController();
    void requestPage(requestedOffset, controller.signal).then((result) => {
      if (!controller.signal.aborted) {
        setState((current) => applyPageResult(current, result));
      }
    });
    return () => controller.abort();
  }, [requestedOffset]);

  function loadNextPage(): void {
    setState((current) =>
      current.nextOffset === null ? current : { ...current, isLoading: true, failure: null }
    );
  }

  return { ...state, loadNextPage };
}
