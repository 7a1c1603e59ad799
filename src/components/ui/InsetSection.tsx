import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Section, type SectionProps } from './Section';
import { Separator } from './Separator';

/** A rounded group of rows with a separator between each pair. */
export function InsetSection({ children, ...sectionProps }: SectionProps): ReactNode {
  return (
    <Section {...sectionProps}>
      <View className="overflow-hidden rounded-[10px] bg-cell">
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Separator inset={16} />}
            {row}
          </>
        ))}
      </View>
    </Section>
  );
}
