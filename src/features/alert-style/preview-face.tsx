import type { AlertText } from '../../alerts/format-alert';
import type { IconRequest } from '../../band/built-in-icons';
import type { InstalledApps } from '../../platform/installed-apps';
import { AppIcon } from '../../ui/app-icon';
import { BandAlertFace } from '../../ui/band-faces';
import { type IconSupport, selectPreviewIcon } from './icon-support';

const APP_ICON_SIZE = 28;

interface PreviewFaceProps {
  installedApps: InstalledApps;
  support: IconSupport;
  icon: IconRequest;
  text: AlertText;
}

/** An alert with the icon that the paired band shows for it, for a BandIllustration. */
export function PreviewFace({ installedApps, support, icon, text }: PreviewFaceProps) {
  const previewIcon = selectPreviewIcon(support, icon);
  if ('iconId' in previewIcon) return <BandAlertFace iconId={previewIcon.iconId} {...text} />;

  const image = (
    <AppIcon installedApps={installedApps} packageId={previewIcon.packageId} size={APP_ICON_SIZE} />
  );
  return <BandAlertFace iconId="app" image={image} {...text} />;
}
