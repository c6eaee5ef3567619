import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InstalledApps } from '../../platform/installed-apps';
import type { ProfileOverrides } from '../../rules/profile-overrides';
import { AppIcon } from '../../ui/app-icon';
import { IconButton } from '../../ui/icon-button';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Switch } from '../../ui/switch';
import { SPACING } from '../../ui/theme';
import type { AppRulesStore } from '../notifications/app-rules-store';
import { AppPicker } from './app-picker';

type AppStates = ProfileOverrides['appStates'];

interface AppStateRowsProps {
  installedApps: InstalledApps;
  appRulesStore: AppRulesStore;
  appStates: AppStates;
  /** The profile's mute mode also applies to the apps that it switches on. */
  areAppsMuted: boolean;
  onChange: (appStates: AppStates) => void;
}

/** The apps that a profile switches on or off, and a row that adds one. */
export const AppStateRows = observer(function AppStateRows(props: AppStateRowsProps) {
  const { installedApps, appRulesStore, appStates, areAppsMuted, onChange } = props;
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const rules = appRulesStore
    .getAllRules()
    .sort((left, right) => left.label.localeCompare(right.label));
  const onCaption = t(areAppsMuted ? 'profiles.apps.vipOnly' : 'profiles.apps.on');
  const removeApp = (packageId: string) =>
    onChange(Object.fromEntries(Object.entries(appStates).filter(([id]) => id !== packageId)));

  return (
    <>
      <RowGroup>
        {rules.map(({ packageId, label }) => {
          const isOn = appStates[packageId];
          if (isOn === undefined) return null;
          const controls = (
            <View style={styles.controls}>
              <Switch
                label={label}
                isOn={isOn}
                onChange={(value) => onChange({ ...appStates, [packageId]: value })}
              />
              <IconButton
                icon="close"
                tone="neutral"
                label={t('profiles.apps.remove', { name: label })}
                onPress={() => removeApp(packageId)}
              />
            </View>
          );
          return (
            <Row
              key={packageId}
              leading={<AppIcon installedApps={installedApps} packageId={packageId} />}
              title={label}
              subtitle={isOn ? onCaption : t('profiles.apps.off')}
              control={controls}
            />
          );
        })}
        <Row
          icon="plus"
          title={t('profiles.apps.add')}
          subtitle={t('profiles.apps.addCaption')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isPicking}
        title={t('profiles.apps.sheetTitle')}
        onClose={() => setIsPicking(false)}
      >
        <AppPicker
          installedApps={installedApps}
          rules={rules.filter(({ packageId }) => appStates[packageId] === undefined)}
          onSelect={({ packageId, isEnabled }) => {
            onChange({ ...appStates, [packageId]: !isEnabled });
            setIsPicking(false);
          }}
        />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.gap },
});
