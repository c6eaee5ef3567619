import { type ReactNode, use } from 'react';
import { Text } from 'react-native';

import { ALERT_ICONS, type AlertIconId } from '../band/alert-icons';
import { useFormatters } from '../i18n/formatters-context';
import { toLocalDateTime } from '../scheduler/local-time';
import { BandFaceContext } from './band-illustration';
import { Icon, type IconName } from './icon';
import { FONT_FAMILIES, HERO_THEME } from './theme';
import { useNowMs } from './use-now';

const WHITE = HERO_THEME.colors.text;
const DIMMED = '#6B7873';
const CLOCK_REFRESH_MS = 5_000;

interface FaceTextProps {
  size: number;
  lineHeight?: number;
  weight?: keyof typeof FONT_FAMILIES;
  color?: string;
  maxLineCount?: number;
  children: string;
}

function FaceText(props: FaceTextProps) {
  const { size, lineHeight = size * 1.3, weight = 'medium', color = WHITE } = props;
  const { scale, isMonochrome } = use(BandFaceContext);

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={props.maxLineCount ?? 1}
      style={{
        maxWidth: '100%',
        textAlign: 'center',
        fontFamily: FONT_FAMILIES[weight],
        fontSize: size * scale,
        lineHeight: lineHeight * scale,
        color: isMonochrome ? WHITE : color,
      }}
    >
      {props.children}
    </Text>
  );
}

export function BandClockFace() {
  const formatters = useFormatters();
  const now = toLocalDateTime(useNowMs(CLOCK_REFRESH_MS), formatters.clock);
  const hour = formatters.uses24HourClock ? now.hour : now.hour % 12 || 12;
  const dateText = `${formatters.formatWeekday(now.weekdayIndex, 'short')} ${now.day}`;

  return (
    <>
      <FaceText size={38} lineHeight={40} weight="extraBold">
        {String(hour).padStart(2, '0')}
      </FaceText>
      <FaceText size={38} lineHeight={40} weight="extraBold" color={HERO_THEME.colors.primary}>
        {String(now.minute).padStart(2, '0')}
      </FaceText>
      <FaceText size={10}>{dateText.toUpperCase()}</FaceText>
    </>
  );
}

interface BandAlertFaceProps {
  iconId: AlertIconId;
  /** Replaces the symbol of `iconId`. */
  image?: ReactNode;
  title: string;
  body: string;
}

export function BandAlertFace({ iconId, image, title, body }: BandAlertFaceProps) {
  const { symbolName, color } = ALERT_ICONS[iconId];

  return (
    <>
      {image ?? <BandIconFace icon={symbolName} color={color} />}
      {title !== '' && (
        <FaceText size={12} lineHeight={17} weight="bold" maxLineCount={2}>
          {title}
        </FaceText>
      )}
      {body !== '' && (
        <FaceText size={10.5} maxLineCount={5}>
          {body}
        </FaceText>
      )}
    </>
  );
}

/** Without a `color` the icon is dimmed, as for a band that is out of reach. */
export function BandIconFace({ icon, color }: { icon: IconName; color?: string }) {
  const { scale, isMonochrome } = use(BandFaceContext);
  const litColor = isMonochrome ? WHITE : color;
  return <Icon name={icon} size={28 * scale} color={color ? litColor : DIMMED} />;
}
