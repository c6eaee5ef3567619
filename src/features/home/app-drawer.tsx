import { usePathname, useRouter } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { BandConnection } from '../../band/band-connection';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { BandStatusIllustration } from './band-status-illustration';
import { ConnectionPill } from './connection-pill';
import { getConnectionStatus } from './connection-status';

const DESTINATION_GROUPS = [
  [
    { id: 'home', path: '/', icon: 'home-outline' },
    { id: 'history', path: '/history', icon: 'history' },
  ],
  [
    { id: 'apps', path: '/apps', icon: 'apps' },
    { id: 'contacts', path: '/contacts', icon: 'account-heart-outline' },
    { id: 'calls', path: '/calls', icon: 'phone-outline' },
    { id: 'quickReplies', path: '/quick-replies', icon: 'reply-outline' },
  ],
  [
    { id: 'reminders', path: '/reminders', icon: 'bell-ring-outline' },
    { id: 'alarms', path: '/alarms', icon: 'alarm' },
    { id: 'profiles', path: '/profiles', icon: 'briefcase-outline' },
  ],
  [
    { id: 'buttonActions', path: '/button-actions', icon: 'gesture-tap' },
    { id: 'tools', path: '/tools', icon: 'toolbox-outline' },
    { id: 'uploads', path: '/uploads', icon: 'tray-arrow-up' },
  ],
  [
    { id: 'settings', path: '/settings', icon: 'cog-outline' },
    { id: 'help', path: '/help', icon: 'help-circle-outline' },
  ],
] as const;

export function AppDrawer({ bandConnection }: { bandConnection: BandConnection }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Drawer
      drawerContent={({ navigation }) => (
        <DrawerContent bandConnection={bandConnection} onClose={() => navigation.closeDrawer()} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, { backgroundColor: colors.surface }],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('common.close'),
        sceneStyle: { backgroundColor: colors.background },
      }}
    />
  );
}

interface DrawerContentProps {
  bandConnection: BandConnection;
  onClose: () => void;
}

const DrawerContent = observer(function DrawerContent(props: DrawerContentProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const router = useRouter();
  const currentPath = usePathname();
  const { model, state } = props.bandConnection;
  const isConnected = state === 'connected';
  const openPath = (path: string) => {
    props.onClose();
    router.navigate(path);
  };
  const illustration = <BandStatusIllustration bandConnection={props.bandConnection} width={44} />;

  return (
    <ScrollView>
      <SafeAreaView edges={['top', 'bottom']} style={styles.content}>
        <Touchable onPress={() => openPath(model ? '/band' : '/pair')} style={styles.statusCard}>
          <HeroCard
            isInactive={!isConnected}
            illustration={illustration}
            isIllustrationDecorative
            contentStyle={styles.status}
          >
            <Text variant="rowTitle">{model?.displayName ?? t('home.unpairedTitle')}</Text>
            <ConnectionPill status={getConnectionStatus(props.bandConnection)} />
          </HeroCard>
        </Touchable>
        {DESTINATION_GROUPS.map((destinations, groupIndex) => (
          <View key={destinations[0].id}>
            {groupIndex > 0 && <View style={[styles.divider, { borderColor: colors.raised }]} />}
            {destinations.map(({ id, path, icon }) => {
              const isCurrent = path === currentPath;
              return (
                <Touchable
                  key={id}
                  role="link"
                  accessibilityState={{ selected: isCurrent }}
                  onPress={() => openPath(path)}
                  style={[styles.item, isCurrent && { backgroundColor: tones.primary.container }]}
                >
                  <Icon name={icon} color={isCurrent ? colors.primary : colors.mutedText} />
                  <Text
                    variant="rowTitle"
                    tone={isCurrent ? 'primary' : undefined}
                    style={styles.itemLabel}
                  >
                    {t(`navigation.${id}`)}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        ))}
      </SafeAreaView>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  drawer: { width: 304 },
  content: { padding: SPACING.gap },
  statusCard: { borderRadius: RADII.hero, marginBottom: SPACING.gap },
  status: { alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.smallGap },
  divider: { borderTopWidth: 1, marginVertical: 4, marginHorizontal: SPACING.screenMargin },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  itemLabel: { flex: 1, fontSize: 15 },
});
