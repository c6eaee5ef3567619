import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ALERT_ICON_IDS, ALERT_ICONS, type AlertIconId } from '../../band/alert-icons';
import type { BandModel } from '../../band/band-models';
import { Banner } from '../../ui/banner';
import { Sheet } from '../../ui/sheet';
import type { IconSupport } from './icon-support';
import { IconTile } from './icon-tile';

interface IconSheetProps {
  isVisible: boolean;
  model: BandModel | null;
  support: IconSupport;
  selectedIconId: AlertIconId;
  onSelect: (iconId: AlertIconId) => void;
  onClose: () => void;
}

export function IconSheet(props: IconSheetProps) {
  const { isVisible, model, support, selectedIconId, onSelect, onClose } = props;
  const { t } = useTranslation();

  return (
    <Sheet isVisible={isVisible} title={t('alertStyle.iconSheetTitle')} onClose={onClose}>
      {support.drawableIconIds.length < ALERT_ICON_IDS.length && (
        <Banner message={t('alertStyle.builtInIconsOnly', { model: model?.displayName })} />
      )}
      <View role="radiogroup" aria-label={t('alertStyle.allIcons')} style={styles.grid}>
        {ALERT_ICON_IDS.map((iconId) => (
          <IconTile
            key={iconId}
            icon={ALERT_ICONS[iconId].symbolName}
            label={t(`alertStyle.icons.${iconId}`)}
            hasCaption
            isSelected={iconId === selectedIconId}
            isDisabled={!support.drawableIconIds.includes(iconId)}
            onPress={() => onSelect(iconId)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
