import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { AppTextInput } from '@/src/components/ui/AppTextInput';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { useEditTape } from '@/src/hooks/useEditTape';
import { MAX_LENGTHS } from '@/src/tape/limits';
import type { Tape } from '@/src/tape/types';
import { countCodePoints, limitEditedText } from '@/src/utils/text';

const FIELD_NAMES = ['title', 'toLine', 'fromLine', 'linerNotes'] as const;

/** The length counter appears once a field is this full. */
const COUNTER_THRESHOLD = 0.75;

type Props = {
  tape: Tape;
  /** Called with the field that gains focus, and with `null` when it loses focus. */
  onFocusChange: (field: View | null) => void;
};

type FieldProps = Props & { name: (typeof FIELD_NAMES)[number] };

function TapeField({ tape, name, onFocusChange }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const editTape = useEditTape(tape.id);
  const rowRef = useRef<View>(null);
  const defaultValue = name === 'title' ? t('common.untitledTape') : '';
  // The input has its own text, because a blank field is stored as its default value.
  const [text, setText] = useState(tape[name] === defaultValue ? '' : tape[name]);
  const maxLength = MAX_LENGTHS[name];
  const length = countCodePoints(text);
  const isMultiline = name === 'linerNotes';

  function handleChangeText(typedText: string): void {
    const limitedText = limitEditedText(text, typedText, maxLength);
    const value = limitedText.trim() === '' ? defaultValue : limitedText;
    setText(limitedText);
    editTape((current) => ({ ...current, [name]: value }));
  }

  return (
    <View ref={rowRef} collapsable={false} className="flex-row gap-3 px-4">
      <AppText aria-hidden color="secondary" className="min-w-[52px] py-3">
        {t(`editor.fields.${name}.label`)}
      </AppText>
      <AppTextInput
        aria-label={t(`editor.fields.${name}.accessibilityLabel`)}
        className="max-h-36 min-w-0 flex-1 py-3"
        placeholder={t(`editor.fields.${name}.placeholder`)}
        multiline={isMultiline}
        autoCapitalize={isMultiline ? 'sentences' : 'words'}
        returnKeyType={isMultiline ? 'default' : 'done'}
        value={text}
        onChangeText={handleChangeText}
        onFocus={() => onFocusChange(rowRef.current)}
        onBlur={() => onFocusChange(null)}
      />
      {length >= maxLength * COUNTER_THRESHOLD && (
        <AppText variant="footnote" color="secondary" className="self-end py-3.5">
          {length}/{maxLength}
        </AppText>
      )}
    </View>
  );
}

export function TapeFields(props: Props): ReactNode {
  return (
    <InsetSection>
      {FIELD_NAMES.map((name) => (
        <TapeField key={name} name={name} {...props} />
      ))}
    </InsetSection>
  );
}
