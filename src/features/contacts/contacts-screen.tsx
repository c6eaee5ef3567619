import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Banner } from '../../ui/banner';
import { CardsIllustration, EmptyState, IconIllustration } from '../../ui/empty-state';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/theme';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { type ContactListItem, listContactItems } from './contact-list-items';
import { ContactRow } from './contact-row';
import type { ContactsStore } from './contacts-store';

interface ContactsScreenProps {
  contactsStore: ContactsStore;
  permissionsStore: PermissionsStore;
  platform: Pick<PlatformAdapters, 'contacts' | 'errorLog'>;
}

export const ContactsScreen = observer(function ContactsScreen(props: ContactsScreenProps) {
  const { contactsStore, permissionsStore, platform } = props;
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const [query, setQuery] = useState('');
  const [hasPickFailed, setHasPickFailed] = useState(false);
  const rules = contactsStore.getAllRules();

  const addContact = async () => {
    setHasPickFailed(false);
    try {
      if (!(await permissionsStore.requestPermission('contacts'))) return;
      const contact = await platform.contacts.pickContact();
      if (!contact) return;
      const { contactId } = contactsStore.addContact(contact);
      router.push({ pathname: '/contacts/[contactId]', params: { contactId } });
    } catch (error) {
      platform.errorLog.logError('pick-contact', error);
      setHasPickFailed(true);
    }
  };
  const screenProps = {
    title: t('navigation.contacts'),
    navigation: 'menu',
    floatingAction: { label: t('contacts.add'), onPress: () => void addContact() },
  } as const;
  const banners = (
    <>
      <PermissionBanner permissionsStore={permissionsStore} permissionName="contacts" />
      {hasPickFailed && (
        <Banner
          tone="red"
          message={t('contacts.pickFailed')}
          action={{ label: t('common.retry'), onPress: () => void addContact() }}
        />
      )}
    </>
  );
  if (rules.length === 0) {
    return (
      <Screen {...screenProps}>
        {banners}
        <NoContacts />
      </Screen>
    );
  }

  const renderItem = ({ item }: { item: ContactListItem }) =>
    item.type === 'header' ? (
      <View style={styles.sectionHeader}>
        <SectionHeader title={t(`contacts.${item.id}`, { value: item.contactCount })} />
      </View>
    ) : (
      <ContactRow contactsStore={contactsStore} {...item} />
    );

  return (
    <Screen {...screenProps} isScrollable={false}>
      <FlashList
        data={listContactItems(rules, query, i18n.language)}
        keyExtractor={(item) => `${item.type}/${item.id}`}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {banners}
            <SearchField label={t('contacts.search')} value={query} onChange={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="account-search-outline" tone="neutral" />}
            title={t('contacts.noMatches')}
            action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
});

function NoContacts() {
  const { t } = useTranslation();
  const vipCard = { title: t('contacts.empty.firstName'), caption: t('contacts.vip') };
  const styleCard = { title: t('contacts.empty.secondName'), caption: t('contacts.summary.both') };

  return (
    <EmptyState
      illustration={
        <CardsIllustration
          tone="violet"
          cards={[
            { icon: 'star', tone: 'amber', ...vipCard },
            { icon: 'heart', tone: 'red', ...styleCard },
          ]}
        />
      }
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap, paddingBottom: SPACING.smallGap },
  sectionHeader: { paddingTop: 6, paddingBottom: SPACING.smallGap },
});
