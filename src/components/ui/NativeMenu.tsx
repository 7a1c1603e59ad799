import { MenuView, type MenuComponentRef } from '@expo/ui/community/menu';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ICONS, type IconName } from './Icon';

export type MenuItem = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = {
  items: MenuItem[];
  trigger: 'press' | 'longPress';
  /** Renders the control, which must call `openMenu` on the `trigger` gesture. */
  children: (openMenu: () => void) => ReactNode;
};

export function NativeMenu({ items, trigger, children }: Props): ReactNode {
  const [menu, setMenu] = useState<MenuComponentRef | null>(null);

  // iOS recognizes the gesture natively. On Android the control consumes it.
  function openMenu(): void {
    if (Platform.OS === 'android') {
      menu?.show();
    }
  }

  return (
    <MenuView
      ref={setMenu}
      shouldOpenOnLongPress={trigger === 'longPress'}
      actions={items.map((item) => ({
        title: item.label,
        image: ICONS[item.icon].sf,
        attributes: { destructive: item.isDestructive },
      }))}
      onPressAction={({ nativeEvent }) =>
        items.find((item) => item.label === nativeEvent.event)?.onPress()
      }>
      {children(openMenu)}
    </MenuView>
  );
}
