import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceMark } from '@/src/components/streaming/ServiceMark';
import { StreamingFailureMessage } from '@/src/components/streaming/StreamingFailureMessage';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { useMatchRun, type RunMatching } from '@/src/hooks/useMatchRun';

import { MatchReview } from './MatchReview';
import type { ReviewProps } from './types';

type Props = ReviewProps & { runMatching: RunMatching };

/** Matches `sources` with progress, then lets the user review the result. */
export function MatchFlow({ runMatching, ...reviewProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { finishedCount, result, retryMatching } = useMatchRun(runMatching);
  const { title, service, sources, onCancel } = reviewProps;

  if (result?.ok) {
    return <MatchReview {...reviewProps} initialMatches={result.value} />;
  }
  const progressTitle = t('review.matching', { service: t(`streaming.names.${service}`) });
  return (
    <>
      <ScreenHeader title={title} onStepBack={onCancel} />
      <ScreenScrollView>
        <EmptyState
          illustration={<ServiceMark service={service} size={56} />}
          title={progressTitle}
          hint={t('review.progress', { finishedCount, totalCount: sources.length })}>
          <ProgressBar label={progressTitle} value={finishedCount} maxValue={sources.length} />
          {result && (
            <StreamingFailureMessage
              failure={result.error}
              service={service}
              onRetry={retryMatching}
            />
          )}
          <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}
