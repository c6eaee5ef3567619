import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon-badge';
import { TextField } from '../../ui/text-field';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MAX_PROFILE_NAME_LENGTH, PROFILE_ICON_IDS } from './profile';
import { getProfileAppearance } from './profile-appearance';
import type { ProfileFormControl } from './profile-form';

export function NameCard({ control }: { control: ProfileFormControl }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { field, fieldState } = useController({ control, name: 'name' });
  const { ref: nameRef, ...nameField } = field;
  const iconField = useController({ control, name: 'iconId' }).field;
  const errorName = nameField.value.trim() === '' ? 'nameMissing' : 'nameTaken';

  return (
    <Card style={styles.card}>
      <TextField
        ref={nameRef}
        label={t('profiles.editor.name')}
        placeholder={t('profiles.editor.namePlaceholder')}
        maxLength={MAX_PROFILE_NAME_LENGTH}
        returnKeyType="done"
        value={nameField.value}
        onChangeText={nameField.onChange}
        errorText={fieldState.error && t(`profiles.editor.${errorName}`)}
      />
      <View role="radiogroup" aria-label={t('profiles.editor.icon')} style={styles.icons}>
        {PROFILE_ICON_IDS.map((iconId) => {
          const appearance = getProfileAppearance({ iconId });
          const isSelected = iconId === iconField.value;
          const borderColor = isSelected ? tones[appearance.tone].foreground : 'transparent';
          return (
            <Touchable
              key={iconId}
              role="radio"
              aria-label={t(`profiles.icons.${iconId}`)}
              aria-checked={isSelected}
              onPress={() => iconField.onChange(iconId)}
              style={[styles.icon, { borderColor }]}
            >
              <IconBadge {...appearance} />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  icons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  icon: { padding: 2, borderWidth: 2, borderRadius: RADII.badge + 4 },
});
