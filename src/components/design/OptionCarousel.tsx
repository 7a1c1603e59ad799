import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Section } from '@/src/components/ui/Section';
import { GUTTER_WIDTH } from '@/src/hooks/useContentWidth';

type Props = { title: string; gap: number; children: ReactNode };

/** A titled row of radio options that scrolls from edge to edge. */
export function OptionCarousel({ title, gap, children }: Props): ReactNode {
  return (
    <View style={{ marginHorizontal: -GUTTER_WIDTH }}>
      <Section title={title}>
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap, paddingHorizontal: GUTTER_WIDTH }}>
          {children}
        </ScrollView>
      </Section>
    </View>
  );
}
