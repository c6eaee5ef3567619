import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactRule } from '../../rules/contact-rule';
import { IconButton } from '../../ui/icon-button';
import { Row, RowGroupItem } from '../../ui/row';
import { VibrationCaption } from '../../ui/vibration-caption';
import { ContactAvatar } from './contact-avatar';
import type { ContactsStore } from './contacts-store';

interface ContactRowProps {
  contactsStore: ContactsStore;
  rule: ContactRule;
  isFirst: boolean;
  isLast: boolean;
}

function getSummaryKey({ callStyle, messageStyle }: ContactRule) {
  if (callStyle) return messageStyle ? 'both' : 'calls';
  return messageStyle ? 'messages' : 'none';
}

export const ContactRow = memo(function ContactRow(props: ContactRowProps) {
  const { contactsStore, rule, isFirst, isLast } = props;
  const { contactId, displayName, isVip } = rule;
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <Row
        title={displayName}
        maxLineCount={2}
        subtitle={
          <VibrationCaption
            pattern={(rule.callStyle ?? rule.messageStyle)?.vibration ?? null}
            caption={t(`contacts.summary.${getSummaryKey(rule)}`)}
          />
        }
        leading={<ContactAvatar displayName={displayName} />}
        onPress={() => router.push({ pathname: '/contacts/[contactId]', params: { contactId } })}
        control={
          <IconButton
            icon={isVip ? 'star' : 'star-outline'}
            tone={isVip ? 'amber' : 'neutral'}
            label={t(isVip ? 'contacts.removeVip' : 'contacts.makeVip', { name: displayName })}
            onPress={() => contactsStore.saveRule({ ...rule, isVip: !isVip })}
          />
        }
      />
    </RowGroupItem>
  );
});
