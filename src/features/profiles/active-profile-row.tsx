import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { Row } from '../../ui/row';
import { describeActivation } from './describe-profile';
import { ManualOverrideSheet } from './manual-override-sheet';
import { getProfileAppearance } from './profile-appearance';
import type { ProfileStore } from './profile-store';

/** A row for a RowGroup. It opens the manual override, or Profiles while there is none to choose. */
export const ActiveProfileRow = observer(function ActiveProfileRow(props: {
  profileStore: ProfileStore;
}) {
  const { profileStore } = props;
  const { activeProfile } = profileStore;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const handlePress = () => {
    if (profileStore.profiles.length > 0) setIsSheetVisible(true);
    else router.navigate('/profiles');
  };

  return (
    <View>
      <Row
        {...getProfileAppearance(activeProfile)}
        title={activeProfile?.name ?? t('profiles.default')}
        subtitle={describeActivation(profileStore, formatters, t)}
        onPress={handlePress}
      />
      {isSheetVisible && (
        <ManualOverrideSheet profileStore={profileStore} onClose={() => setIsSheetVisible(false)} />
      )}
    </View>
  );
});
