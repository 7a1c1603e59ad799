import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  title: string;
  hint?: string;
  icon?: IconName;
  /** A picture, in place of `icon`. */
  illustration?: ReactNode;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, hint, icon, illustration, children }: Props): ReactNode {
  useAnnouncement(title);

  return (
    <View className="w-full max-w-[420px] grow items-center justify-center gap-5 self-center px-4 py-8">
      {icon ? <Icon name={icon} size={56} color="secondary" /> : illustration}
      <View className="gap-2">
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondary" className="text-center">
            {hint}
          </AppText>
        )}
      </View>
      {children !== undefined && <View className="w-full gap-2">{children}</View>}
    </View>
  );
}
