import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const colorClass = isSelected ? 'border-accentFill bg-accentFill' : 'border-secondary bg-cell';

  return (
    <View
      className={`size-6 items-center justify-center rounded-full border-[1.5px] ${colorClass}`}>
      {isSelected && <Icon name="check" size={15} color="onFill" />}
    </View>
  );
}
