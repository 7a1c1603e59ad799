import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
};

export function SearchField({ label, placeholder, query, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center rounded-[10px] bg-fill pl-3">
      <Icon name="search" size={18} color="secondary" />
      <AppTextInput
        autoFocus
        role="searchbox"
        aria-label={label}
        className="min-w-0 flex-1 px-2"
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <Tappable
          className="items-center justify-center"
          aria-label={t('common.clear')}
          onPress={() => onChange('')}>
          <Icon name="clear" size={18} color="secondary" />
        </Tappable>
      )}
    </View>
  );
}
