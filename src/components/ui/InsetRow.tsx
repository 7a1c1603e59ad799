import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const ROW_CLASS = 'flex-row items-center gap-3 px-4 py-3.5';

type Props = {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row, such as a state. */
  value?: string;
  /** A highlighted label at the end of the row, such as "Premium". */
  badge?: string;
  icon?: IconName;
  /** Artwork or a mark, in place of `icon`. */
  leading?: ReactNode;
  accessory?: 'chevron' | 'external';
  isDisabled?: boolean;
  onPress?: () => void;
};

export function InsetRow(props: Props): ReactNode {
  const { title, subtitle, value, badge, icon, leading, accessory, isDisabled, onPress } = props;
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText className="shrink">{title}</AppText>
          {value !== undefined && <AppText color="secondary">{value}</AppText>}
          {badge !== undefined && (
            <View className="rounded-full bg-premiumFill px-2 py-1">
              <AppText variant="badge" color="premium">
                {badge}
              </AppText>
            </View>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory && <Icon name={accessory} size={16} color="secondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      className={ROW_CLASS}
      aria-label={[title, value, badge].filter(Boolean).join(', ')}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={onPress}>
      {content}
    </Tappable>
  );
}
