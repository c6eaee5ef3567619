import { useNavigation, useRouter } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { SPACING } from './theme';

export interface ScreenHeaderProps {
  title: string;
  /** `menu` opens the drawer. */
  navigation?: 'menu' | 'back';
  /** Replaces the back button's navigation. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** Returns a function that leaves the screen, also when a link opened it with nothing below. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

export function ScreenHeader({ title, navigation = 'back', onBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const goBack = useGoBack();
  const openDrawer = () => dispatch(DrawerActions.openDrawer());

  return (
    <View style={styles.header}>
      {navigation === 'menu' ? (
        <IconButton icon="menu" label={t('common.openMenu')} onPress={openDrawer} />
      ) : (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack ?? goBack} />
      )}
      <Text variant="screenTitle" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingVertical: SPACING.smallGap,
    paddingStart: SPACING.smallGap,
    paddingEnd: SPACING.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, marginHorizontal: 6 },
});
