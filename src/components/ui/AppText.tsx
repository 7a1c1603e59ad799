import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  largeTitle: 'text-[34px] font-bold',
  title: 'text-[22px] font-bold',
  heading: 'text-[17px] font-semibold',
  rowTitle: 'text-[17px] font-medium',
  body: 'text-[17px]',
  control: 'text-[15px] font-medium',
  caption: 'text-[15px]',
  footnote: 'text-[13px]',
  sectionTitle: 'text-[13px] uppercase',
  badge: 'text-[11px] font-semibold',
};

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  destructive: 'text-destructive',
  success: 'text-success',
  premium: 'text-premium',
  note: 'text-note',
  onFill: 'text-onFill',
  noticeAction: 'text-noticeAction',
};

/** WCAG asks for 200%. Beyond it, a row no longer fits one word on a small phone. */
export const MAX_FONT_SCALE = 2;

/** For text in bars and controls whose size is fixed. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export type TextColor = keyof typeof COLOR_CLASSES;

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES; color?: TextColor };

export function AppText({
  variant = 'body',
  color = 'primary',
  className = '',
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
