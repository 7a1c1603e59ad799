import type { ReactNode } from 'react';

import { AppText } from '@/src/components/ui/AppText';

type Props = { position: number; isSelected?: boolean };

export function TrackNumber({ position, isSelected = false }: Props): ReactNode {
  return (
    <AppText
      variant={isSelected ? 'heading' : 'body'}
      color={isSelected ? 'accent' : 'secondary'}
      className="min-w-6 text-center">
      {position + 1}
    </AppText>
  );
}
