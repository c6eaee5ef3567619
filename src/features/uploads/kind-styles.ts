import type { UploadKind } from '../../band/upload/upload-types';
import type { BadgeAppearance } from '../../ui/icon-badge';

export const KIND_STYLES: Record<UploadKind, BadgeAppearance> = {
  watchface: { icon: 'palette-outline', tone: 'primary' },
  font: { icon: 'format-font', tone: 'blue' },
  firmware: { icon: 'chip', tone: 'violet' },
  resource: { icon: 'shape-outline', tone: 'amber' },
};
