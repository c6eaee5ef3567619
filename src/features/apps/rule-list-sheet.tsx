import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cleanText } from '../../alerts/clean-text';
import { MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from '../../rules/app-rule';
import { includesName } from '../../rules/text-matching';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { SectionHeader } from '../../ui/section-header';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import type { AppRulesStore } from '../notifications/app-rules-store';
import { RuleImpactCard, type RuleImpactProps } from './rule-impact-card';
import { addKeywords, type RuleListName } from './rule-lists';

const MAX_SUGGESTION_COUNT = 8;

interface RuleListSheetProps extends RuleImpactProps {
  appRulesStore: AppRulesStore;
  listName: RuleListName;
  onClose: () => void;
}

function listSuggestedChats({ rule, recentEntries, listName }: RuleListSheetProps): string[] {
  const chatNames = recentEntries
    .filter(({ notification }) => notification.isGroup || listName === 'mutedChats')
    .flatMap(({ notification }) => notification.chatName ?? []);
  return [...new Set(chatNames)]
    .filter((chatName) => !includesName(rule[listName], chatName))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Edits one of a rule's lists of keywords or chats. Each change is saved at once. */
export function RuleListSheet(props: RuleListSheetProps) {
  const { appRulesStore, rule, listName, onClose } = props;
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const values = rule[listName];
  const isChatList = listName === 'mutedChats' || listName === 'allowedChats';
  const isMuteList = listName === 'mutedChats' || listName === 'muteKeywords';
  const suggestions = isChatList ? listSuggestedChats(props) : [];

  const saveValues = (newValues: string[]) => {
    setErrorText(undefined);
    appRulesStore.updateRule(rule.packageId, { [listName]: newValues });
  };
  const addChat = (chatName: string) => {
    const state = listName === 'mutedChats' ? 'muted' : 'allowed';
    appRulesStore.setChatState(rule.packageId, chatName, state);
  };
  /** Returns false if the input was refused. */
  const submitInput = (): boolean => {
    const text = cleanText(inputText);
    if (text === '') return true;
    if (isChatList) {
      addChat(text);
    } else {
      const result = addKeywords(values, text);
      if ('errorCode' in result) {
        const limits = { maxLength: MAX_KEYWORD_LENGTH, maxCount: MAX_KEYWORD_COUNT };
        setErrorText(t(`apps.lists.${result.errorCode}`, limits));
        return false;
      }
      saveValues(result.keywords);
    }
    setInputText('');
    return true;
  };
  // Closing saves the pending input. Refused input is dropped only once its error is visible.
  const closeSheet = () => {
    if (errorText !== undefined || submitInput()) onClose();
  };

  return (
    <Sheet
      isVisible
      title={t(`apps.lists.${listName}.title`)}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
      onClose={closeSheet}
    >
      <Text tone="neutral" style={styles.hint}>
        {t(`apps.lists.${listName}.hint`)}
      </Text>
      <TextField
        label={t(isChatList ? 'apps.lists.chatField' : 'apps.lists.wordField')}
        value={inputText}
        errorText={errorText}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={(text) => {
          setInputText(text);
          setErrorText(undefined);
        }}
        onSubmitEditing={submitInput}
        trailing={
          <IconButton
            icon="plus"
            tone="primary"
            label={t('apps.lists.add')}
            isDisabled={inputText.trim() === ''}
            onPress={submitInput}
          />
        }
      />
      {values.length > 0 && (
        <ChipGroup>
          {values.map((value) => (
            <Chip
              key={value}
              icon="close"
              tone={isMuteList ? 'amber' : 'primary'}
              label={value}
              accessibilityLabel={t('apps.lists.remove', { value })}
              onPress={() => saveValues(values.filter((otherValue) => otherValue !== value))}
            />
          ))}
        </ChipGroup>
      )}
      {suggestions.length > 0 && (
        <>
          <SectionHeader title={t('apps.lists.recentChats')} />
          <ChipGroup>
            {suggestions.map((value) => (
              <Chip
                key={value}
                icon="plus"
                label={value}
                accessibilityLabel={t('apps.lists.addSuggestion', { value })}
                onPress={() => addChat(value)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      <RuleImpactCard {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 6 } });
