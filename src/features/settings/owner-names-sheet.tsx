import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from '../../rules/app-rule';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { PillList } from '../../ui/pill-list';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { addKeywords } from '../apps/rule-lists';

const NAME_LIMITS = { maxLength: MAX_KEYWORD_LENGTH, maxCount: MAX_KEYWORD_COUNT };

interface OwnerNamesSheetProps {
  ownerNames: string[];
  onChange: (ownerNames: string[]) => void;
  onClose: () => void;
}

/** Edits the names as comma-separated text. Each valid state of the text is saved at once. */
export function OwnerNamesSheet({ ownerNames, onChange, onClose }: OwnerNamesSheetProps) {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState(ownerNames.join(', '));
  const [errorText, setErrorText] = useState<string>();

  const handleTextChange = (text: string) => {
    const result = addKeywords([], text);
    const isValid = 'keywords' in result;
    setInputText(text);
    setErrorText(isValid ? undefined : t(`apps.lists.${result.errorCode}`, NAME_LIMITS));
    if (isValid) onChange(result.keywords);
  };

  return (
    <Sheet
      isVisible
      title={t('settings.names.title')}
      footer={<Button label={t('common.done')} isDisabled={Boolean(errorText)} onPress={onClose} />}
      onClose={onClose}
    >
      <Banner icon="at" tone="violet" message={t('settings.names.message')} />
      <TextField
        label={t('settings.names.field')}
        helperText={t('settings.names.fieldHint')}
        value={inputText}
        errorText={errorText}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={handleTextChange}
      />
      {ownerNames.length > 0 && <PillList labels={ownerNames} tone="violet" />}
    </Sheet>
  );
}
