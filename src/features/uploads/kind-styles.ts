import type { UploadKind } from '../../band/upload/upload-types';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export const KIND_STYLES: Record<UploadKind, { icon: IconName; tone: Tone }> = {
  watchface: { icon: 'palette-outline', tone: 'primary' },
  font: { icon: 'format-font', tone: 'blue' },
  firmware: { icon: 'chip', tone: 'violet' },
  resource: { icon: 'shape-outline', tone: 'amber' },
};
