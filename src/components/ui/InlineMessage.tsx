import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export type MessageAction = { label: string; onPress: () => void };

type Props = {
  message: string;
  icon?: 'warning' | 'offline' | 'info';
  actions?: MessageAction[];
};

/** An error or a note within a screen. The screen reader announces it when it appears. */
export function InlineMessage({ message, icon = 'warning', actions = [] }: Props): ReactNode {
  useAnnouncement(message);

  return (
    <View className="flex-row gap-2.5 rounded-[10px] bg-fill px-3.5 py-3">
      <Icon name={icon} size={20} color={icon === 'warning' ? 'destructive' : 'secondary'} />
      <View className="flex-1 items-start justify-center">
        <AppText role="alert" variant="caption">
          {message}
        </AppText>
        <View className="flex-row flex-wrap gap-x-6">
          {actions.map(({ label, onPress }) => (
            <Tappable key={label} className="-mb-2.5 justify-center" onPress={onPress}>
              <AppText variant="control" color="accent">
                {label}
              </AppText>
            </Tappable>
          ))}
        </View>
      </View>
    </View>
  );
}
