import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ALERT_ICON_IDS } from '../../band/alert-icons';
import type { BandModel } from '../../band/band-models';
import { Banner } from '../../ui/banner';
import { Sheet } from '../../ui/sheet';
import { type IconChoiceProps, IconChoices } from './icon-choices';

interface IconSheetProps extends IconChoiceProps {
  isVisible: boolean;
  model: BandModel | null;
  onClose: () => void;
}

export function IconSheet({ isVisible, model, onClose, ...choiceProps }: IconSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isVisible={isVisible} title={t('alertStyle.iconSheetTitle')} onClose={onClose}>
      {choiceProps.support.drawableIconIds.length < ALERT_ICON_IDS.length && (
        <Banner message={t('alertStyle.builtInIconsOnly', { model: model?.displayName })} />
      )}
      <View role="radiogroup" aria-label={t('alertStyle.allIcons')} style={styles.grid}>
        <IconChoices {...choiceProps} iconIds={ALERT_ICON_IDS} hasCaptions />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
