import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/src/components/ui/SearchField';
import type { StreamingService } from '@/src/tape/types';

type Props = { service: StreamingService; query: string; onChange: (query: string) => void };

export function SongSearchField({ service, query, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <SearchField
      label={t('addTracks.search.label')}
      placeholder={t('addTracks.search.placeholder', { service: t(`streaming.names.${service}`) })}
      query={query}
      onChange={onChange}
    />
  );
}
