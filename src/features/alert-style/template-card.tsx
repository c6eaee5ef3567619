import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_TEXT_TEMPLATE, MAX_TEMPLATE_LENGTH } from '../../alerts/format-alert';
import { Card } from '../../ui/card';
import { Chip, ChipGroup } from '../../ui/chip';
import { TextField } from '../../ui/text-field';
import {
  findUnknownPlaceholder,
  insertPlaceholder,
  PLACEHOLDER_NAMES,
  type PlaceholderName,
  type TextSelection,
} from './template-editing';

export type PlaceholderLabels = Partial<Record<PlaceholderName, string>>;

interface TemplateCardProps {
  textTemplate: string;
  placeholderLabels?: PlaceholderLabels;
  /** True if the whole template becomes the title, so a colon has no special meaning. */
  isTitleOnly?: boolean;
  onChange: (textTemplate: string) => void;
}

export function TemplateCard(props: TemplateCardProps) {
  const { textTemplate, placeholderLabels, isTitleOnly, onChange } = props;
  const { t } = useTranslation();
  const [selection, setSelection] = useState<TextSelection>();
  const unknownPlaceholder = findUnknownPlaceholder(textTemplate);
  const errorText =
    unknownPlaceholder &&
    t('alertStyle.template.unknownPlaceholder', { placeholder: unknownPlaceholder });

  const applyInsertion = (extendedTemplate: string) => {
    const suffixLength = selection ? textTemplate.slice(selection.end).length : 0;
    const cursorIndex = extendedTemplate.length - suffixLength;
    setSelection({ start: cursorIndex, end: cursorIndex });
    onChange(extendedTemplate);
  };

  return (
    <Card title={t('alertStyle.template.title')}>
      <TextField
        label={t('alertStyle.template.title')}
        isLabelHidden
        value={textTemplate}
        placeholder={DEFAULT_TEXT_TEMPLATE}
        maxLength={MAX_TEMPLATE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        helperText={isTitleOnly ? undefined : t('alertStyle.template.hint')}
        errorText={errorText}
        onChangeText={onChange}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
      />
      <ChipGroup>
        {PLACEHOLDER_NAMES.map((name) => {
          const label = placeholderLabels?.[name] ?? t(`alertStyle.template.placeholders.${name}`);
          const extendedTemplate = insertPlaceholder(textTemplate, name, selection);
          return (
            <Chip
              key={name}
              icon="plus"
              label={label}
              accessibilityLabel={t('alertStyle.template.insert', { label })}
              isDisabled={extendedTemplate.length > MAX_TEMPLATE_LENGTH}
              onPress={() => applyInsertion(extendedTemplate)}
            />
          );
        })}
      </ChipGroup>
    </Card>
  );
}
