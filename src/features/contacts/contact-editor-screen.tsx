import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import type { Translate } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { AlertStyle } from '../../rules/alert-style';
import { DEFAULT_MESSAGE_STYLE } from '../../rules/app-rule';
import type { CallSettings } from '../../rules/call-settings';
import type { ContactRule } from '../../rules/contact-rule';
import type { RecordValue } from '../../storage/record-value';
import { ChoiceChips } from '../../ui/chip';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useGoBack } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section-header';
import { useSnackbar } from '../../ui/snackbar';
import { type AlertSample, buildTestRequest } from '../alert-style/alert-sample';
import { AlertStyleEditor } from '../alert-style/alert-style-editor';
import { TestAlertButton } from '../alert-style/test-alert-button';
import { buildCallSample } from '../calls/call-sample';
import { ContactAvatar } from './contact-avatar';
import type { ContactsStore } from './contacts-store';
import { formatPhoneNumber } from './phone-numbers';

type StyleField = 'callStyle' | 'messageStyle';

interface ContactEditorScreenProps {
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
  platform: Pick<PlatformAdapters, 'installedApps'>;
  callSettings: RecordValue<CallSettings>;
  contactsStore: ContactsStore;
  contactId: string;
}

function buildMessageSample(t: Translate, senderName: string): AlertSample {
  return {
    values: {
      app: t('calls.editor.sampleApp'),
      title: senderName,
      body: t('contacts.editor.sampleMessage'),
    },
    isRingingCall: false,
    packageId: null,
    fallbackIconId: 'message',
  };
}

export const ContactEditorScreen = observer(function ContactEditorScreen(
  props: ContactEditorScreenProps,
) {
  const { contactsStore, contactId } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  // Stays on the screen while it animates out.
  const [removedRule, setRemovedRule] = useState<ContactRule>();
  const rule = contactsStore.getRule(contactId) ?? removedRule;
  if (!rule) {
    const showContacts = () => router.dismissTo('/contacts');
    return (
      <Screen title={t('navigation.contacts')}>
        <EmptyState
          illustration={<IconIllustration icon="account-question-outline" tone="neutral" />}
          title={t('contacts.editor.notFound')}
          action={{ label: t('contacts.editor.showContacts'), onPress: showContacts }}
        />
      </Screen>
    );
  }

  const removeContact = () => {
    setRemovedRule(rule);
    contactsStore.removeRule(contactId);
    goBack();
    showSnackbar(t('contacts.editor.removed', { name: rule.displayName }), {
      onUndo: () => contactsStore.saveRule(rule),
    });
  };
  return <ContactEditor {...props} rule={rule} onRemove={removeContact} />;
});

const ContactEditor = observer(function ContactEditor(
  props: ContactEditorScreenProps & { rule: ContactRule; onRemove: () => void },
) {
  const { callSettings, contactsStore, contactId, rule } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [styleField, setStyleField] = useState<StyleField>('callStyle');
  const isCall = styleField === 'callStyle';
  const ownStyle = rule[styleField];
  const style = ownStyle ?? (isCall ? callSettings.get().incoming.style : DEFAULT_MESSAGE_STYLE);
  const sample = isCall
    ? buildCallSample('incoming', t, rule.displayName)
    : buildMessageSample(t, rule.displayName);
  const testRequest = buildTestRequest(style, sample);
  const numbersText = rule.phoneNumbers.map(formatPhoneNumber).join('\n');

  const saveStyle = (value: AlertStyle | null) =>
    contactsStore.updateRule(contactId, { [styleField]: value });
  const resetStyle = () => {
    saveStyle(null);
    showSnackbar(t('contacts.editor.resetDone'), { onUndo: () => saveStyle(ownStyle) });
  };

  return (
    <Screen
      title={t('contacts.editor.title')}
      actions={
        <IconButton
          icon="delete-outline"
          label={t('contacts.editor.remove')}
          onPress={props.onRemove}
        />
      }
      footer={<TestAlertButton key={styleField} {...props} request={testRequest} />}
    >
      <RowGroup>
        <Row
          title={rule.displayName}
          subtitle={numbersText || t('contacts.editor.noNumber')}
          leading={<ContactAvatar displayName={rule.displayName} />}
        />
        <ToggleRow
          title={t('contacts.vip')}
          subtitle={t('contacts.vipHint')}
          icon={rule.isVip ? 'star' : 'star-outline'}
          tone="amber"
          isOn={rule.isVip}
          onChange={(isVip) => contactsStore.updateRule(contactId, { isVip })}
        />
      </RowGroup>
      <ChoiceChips<StyleField>
        label={t('contacts.editor.alertFor')}
        options={[
          { value: 'callStyle', label: t('navigation.calls'), icon: 'phone-outline' },
          { value: 'messageStyle', label: t('contacts.editor.messages'), icon: 'message-outline' },
        ]}
        value={styleField}
        onChange={setStyleField}
      />
      <SectionHeader
        title={t(ownStyle ? 'contacts.editor.ownAlert' : 'contacts.editor.usualAlert')}
        action={ownStyle ? { label: t('contacts.editor.reset'), onPress: resetStyle } : undefined}
      />
      <AlertStyleEditor
        key={styleField}
        bandConnection={props.bandConnection}
        bandTextStore={props.bandTextStore}
        platform={props.platform}
        alertStyle={style}
        sample={sample}
        placeholderLabels={{
          title: t('contacts.editor.name'),
          ...(isCall && { body: t('calls.editor.details') }),
        }}
        onChange={(changes) => saveStyle({ ...style, ...changes })}
      />
    </Screen>
  );
});
