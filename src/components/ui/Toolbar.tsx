import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, MAX_CONTROL_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import type { MenuItem } from './NativeMenu';
import { Separator } from './Separator';
import { Tappable } from './Tappable';

type Props = { items: MenuItem[]; isDisabled?: boolean };

export function Toolbar({ items, isDisabled = false }: Props): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <View className="bg-cell" style={{ paddingBottom }}>
      <Separator />
      <View className="flex-row">
        {items.map(({ label, icon, isDestructive, onPress }) => {
          const color = isDestructive ? 'destructive' : 'accent';
          return (
            <Tappable
              key={icon}
              className="flex-1 items-center gap-1 py-2"
              aria-label={label}
              disabled={isDisabled}
              onPress={onPress}>
              <Icon name={icon} size={24} color={color} />
              <AppText variant="badge" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
