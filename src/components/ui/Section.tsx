import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export type SectionProps = { title?: string; footer?: string; children: ReactNode };

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View className="gap-1.5">
      {title !== undefined && (
        <AppText role="heading" variant="sectionTitle" color="secondary" className="px-4">
          {title}
        </AppText>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="footnote" color="secondary" className="px-4">
          {footer}
        </AppText>
      )}
    </View>
  );
}
