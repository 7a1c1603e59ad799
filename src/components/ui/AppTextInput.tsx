import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/src/theme/PaletteProvider';

import { MAX_FONT_SCALE } from './AppText';

type Props = TextInputProps & { 'aria-label': string; ref?: Ref<TextInput> };

export function AppTextInput({ className = '', ...inputProps }: Props): ReactNode {
  const palette = usePalette();

  return (
    <TextInput
      className={`min-h-11 text-[17px] text-primary ${className}`}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.accent}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
    />
  );
}
