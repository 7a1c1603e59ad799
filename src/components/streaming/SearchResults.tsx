import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { usePagedList } from '@/src/hooks/usePagedList';
import { useIsOnline } from '@/src/hooks/useStores';
import type { CatalogTrack, StreamingService } from '@/src/tape/types';

import { PagedListView } from './PagedListView';

const SEARCH_DEBOUNCE_MS = 300;

type ResultListProps = {
  service: StreamingService;
  query: string;
  renderRow: (track: CatalogTrack) => ReactNode;
};

function ResultList({ service, query, renderRow }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const client = useAppRuntime().streaming.clients[service];
  const list = usePagedList((offset, signal) => client.searchTracks(query, offset, signal));

  return (
    <PagedListView
      list={list}
      service={service}
      emptyState={
        <EmptyState
          icon="search"
          title={t('addTracks.search.noResultsTitle')}
          hint={t('addTracks.search.noResultsHint')}
        />
      }
      renderRow={renderRow}
    />
  );
}

type Props = ResultListProps & {
  /** Shown while `query` is blank. */
  children?: ReactNode;
};

export function SearchResults({ service, query, renderRow, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query.trim(), SEARCH_DEBOUNCE_MS);

  if (!isOnline) {
    return (
      <ScreenScrollView>
        <EmptyState icon="offline" title={t('addTracks.search.offline')} />
      </ScreenScrollView>
    );
  }
  if (debouncedQuery === '') {
    return <ScreenScrollView>{children}</ScreenScrollView>;
  }
  return (
    <ResultList
      key={`${service}:${debouncedQuery}`}
      service={service}
      query={debouncedQuery}
      renderRow={renderRow}
    />
  );
}
