import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { RADII, SPACING, TEXT_STYLES, useTheme } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.raised }]}>
      <Icon name="magnify" color={colors.mutedText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.primary}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: RADII.hero,
    paddingStart: SPACING.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.gap,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
