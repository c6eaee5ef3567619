import { ALERT_ICON_IDS, ALERT_ICONS, type AlertIconId } from '../../band/alert-icons';
import type { BandConnection } from '../../band/band-connection';
import type { BandModel } from '../../band/band-models';
import { type IconRequest, selectBuiltInIconName } from '../../band/built-in-icons';
import type { Capability } from '../../band/capabilities';
import type { Translate } from '../../i18n/localization';

const QUICK_ICON_COUNT = 5;
const SUGGESTED_ICON_IDS: readonly AlertIconId[] = [
  'app',
  'message',
  'mail',
  'heart',
  'star',
  'calendar',
];

export interface IconSupport {
  capability: Capability;
  drawableIconIds: readonly AlertIconId[];
  hasCustomIcons: boolean;
  /** The icon that the band always shows if `capability` is unsupported. */
  fixedIconId: AlertIconId;
}

export function getIconSupport(connection: BandConnection, isRingingCall: boolean): IconSupport {
  const capability = connection.getCapability(isRingingCall ? 'callIcon' : 'alertIcon');
  const hasCustomIcons = connection.hasCapability('customIcon');
  const drawableIconIds =
    capability.level === 'unsupported'
      ? []
      : ALERT_ICON_IDS.filter((iconId) => hasCustomIcons || ALERT_ICONS[iconId].isBuiltIn);
  const fixedIconId = isRingingCall ? 'phone' : 'app';
  return { capability, drawableIconIds, hasCustomIcons, fixedIconId };
}

/** A `packageId` result selects that app's launcher icon, which also depicts its built-in logo. */
export function selectPreviewIcon(
  support: IconSupport,
  request: IconRequest,
): { iconId: AlertIconId } | { packageId: string } {
  const { iconId, packageId } = request;
  if (support.capability.level === 'unsupported') return { iconId: support.fixedIconId };
  const appIcon = packageId === null ? { iconId } : { packageId };
  if (support.hasCustomIcons) return iconId === 'app' ? appIcon : { iconId };

  const builtInName = selectBuiltInIconName(request);
  const builtInIconId = ALERT_ICON_IDS.find((candidateId) => candidateId === builtInName);
  return builtInIconId ? { iconId: builtInIconId } : appIcon;
}

/** One sentence on why icons are unavailable or experimental, or undefined if they just work. */
export function describeIconSupport(
  { capability }: IconSupport,
  model: BandModel | null,
  t: Translate,
): string | undefined {
  if (capability.level === 'unsupported') {
    return capability.reason === 'relay'
      ? t('alertStyle.relayIcon')
      : t('alertStyle.fixedIcon', { model: model?.displayName ?? t('bandDetails.title') });
  }
  return capability.level === 'experimental' ? t('alertStyle.experimentalIcons') : undefined;
}

/** The icons offered beside the preview. They always include `selectedIconId`. */
export function listQuickIcons(support: IconSupport, selectedIconId: AlertIconId): AlertIconId[] {
  const drawableIds = SUGGESTED_ICON_IDS.filter((id) => support.drawableIconIds.includes(id));
  const candidateIds = drawableIds.length > 0 ? drawableIds : SUGGESTED_ICON_IDS;
  const iconIds = candidateIds.slice(0, QUICK_ICON_COUNT);
  return iconIds.includes(selectedIconId) ? iconIds : [...iconIds.slice(0, -1), selectedIconId];
}
