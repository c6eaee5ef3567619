import { useTranslation } from 'react-i18next';

import { ALERT_ICONS, type AlertIconId } from '../../band/alert-icons';
import type { InstalledApps } from '../../platform/installed-apps';
import { AppIcon } from '../../ui/app-icon';
import type { IconSupport } from './icon-support';
import { IconTile } from './icon-tile';

const APP_ICON_SIZE = 30;

export interface IconChoiceProps {
  installedApps: InstalledApps;
  /** The app whose launcher icon the `app` tile shows. */
  packageId: string | null;
  support: IconSupport;
  selectedIconId: AlertIconId;
  onSelect: (iconId: AlertIconId) => void;
}

/** One tile for each of `iconIds`, disabled if the band cannot draw it. */
export function IconChoices(
  props: IconChoiceProps & { iconIds: readonly AlertIconId[]; hasCaptions?: boolean },
) {
  const { installedApps, packageId, support, selectedIconId, onSelect } = props;
  const { t } = useTranslation();
  const appIcon =
    packageId === null ? null : (
      <AppIcon installedApps={installedApps} packageId={packageId} size={APP_ICON_SIZE} />
    );

  return props.iconIds.map((iconId) => {
    const isDrawable = support.drawableIconIds.includes(iconId);
    return (
      <IconTile
        key={iconId}
        icon={ALERT_ICONS[iconId].symbolName}
        image={iconId === 'app' ? appIcon : null}
        label={t(`alertStyle.icons.${iconId}`)}
        hasCaption={props.hasCaptions}
        isSelected={isDrawable && iconId === selectedIconId}
        isDisabled={!isDrawable}
        onPress={() => onSelect(iconId)}
      />
    );
  });
}
