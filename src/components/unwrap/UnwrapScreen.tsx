import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  openIncomingTape,
  type IncomingTape,
  type OpenTapeResult,
} from '@/src/actions/openIncomingTape';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { Spinner } from '@/src/components/ui/Spinner';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';

import { UnwrapContent } from './UnwrapContent';

export function UnwrapScreen({ incomingTape }: { incomingTape: IncomingTape }): ReactNode {
  const { t } = useTranslation();
  const { files } = useAppRuntime().services;
  const [result, setResult] = useState<OpenTapeResult | null>(null);

  useEffect(() => {
    void openIncomingTape(files, incomingTape).then(setResult);
  }, [files, incomingTape]);

  return (
    <Screen variant="grouped">
      <ScreenHeader leading="close" title={result?.ok ? t('unwrap.title') : ''} />
      {!result && <Spinner />}
      {result?.ok === true && <UnwrapContent payload={result.value} incomingTape={incomingTape} />}
      {result?.ok === false && (
        <ScreenScrollView>
          <EmptyState
            icon="warning"
            title={t('unwrap.failureTitle')}
            hint={t(`unwrap.failures.${result.error.code}`)}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
