import type { WidgetContent } from '../../widgets';
import type { WidgetPalette } from './widget-style';

const LOW_BATTERY_PERCENT = 20;
const RING_RADIUS = 29;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** Returns the SVG of a band inside a ring whose arc is the battery level. */
export function drawBatteryRing(content: WidgetContent, palette: WidgetPalette): string {
  const color = selectColor(content, palette);
  const arcLength = (RING_LENGTH * (content.batteryPercent ?? 0)) / 100;
  const ring = `cx="32" cy="32" r="${RING_RADIUS}" fill="none" stroke-width="5"`;
  const arc = `<circle ${ring} stroke="${color}" stroke-linecap="round"
    stroke-dasharray="${arcLength} ${RING_LENGTH}" transform="rotate(-90 32 32)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <circle ${ring} stroke="${palette.raised}"/>
    ${arcLength > 0 ? arc : ''}
    <rect x="27" y="14" width="10" height="36" rx="3" fill="${color}" fill-opacity="0.35"/>
    <rect x="24.5" y="19" width="15" height="26" rx="7.5" fill="${color}"/>
    <rect x="27.5" y="22" width="9" height="20" rx="4.5" fill="${palette.surface}"/>
    ${content.isConnected ? `<circle cx="32" cy="28" r="2.2" fill="${color}"/>` : ''}
  </svg>`;
}

function selectColor({ isConnected, batteryPercent }: WidgetContent, palette: WidgetPalette) {
  if (!isConnected) return palette.mutedText;
  const isLow = batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
  return isLow ? palette.red : palette.primary;
}
