import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips } from '../../ui/chip';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import type { ActionDraft } from './action-draft';
import { type FieldErrorCode, MAX_ACTION_NAME_LENGTH } from './button-action';

interface DraftTextFieldProps extends ComponentProps<typeof TextField> {
  name: 'name' | 'url' | 'headers' | 'body' | 'intentAction' | 'packageId' | 'extras' | 'taskName';
}

/** By default the keyboard changes nothing that is typed. */
export function DraftTextField({ name, ...fieldProps }: DraftTextFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ActionDraft, typeof name>({ name });
  const { ref, value, onChange } = field;
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;

  return (
    <TextField
      ref={ref}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      value={value}
      onChangeText={onChange}
      errorText={errorCode && t(`buttonActions.errors.${errorCode}`)}
    />
  );
}

export function ActionNameField() {
  const { t } = useTranslation();

  return (
    <DraftTextField
      name="name"
      label={t('buttonActions.editor.name')}
      placeholder={t('buttonActions.editor.namePlaceholder')}
      maxLength={MAX_ACTION_NAME_LENGTH}
      autoCapitalize="sentences"
      autoCorrect
    />
  );
}

interface DraftChoiceProps<Name extends keyof ActionDraft> {
  name: Name;
  label: string;
  options: { value: ActionDraft[Name]; label: string }[];
}

export function DraftChoice<Name extends keyof ActionDraft>(props: DraftChoiceProps<Name>) {
  const { name, label, options } = props;
  const { value, onChange } = useController<ActionDraft>({ name }).field;

  return (
    <View>
      <Text variant="label" tone="neutral" style={{ paddingHorizontal: 4 }}>
        {label}
      </Text>
      <ChoiceChips label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}
