import { use } from 'react';
import { View } from 'react-native';

import { BandIconFace } from '../../ui/band-faces';
import { BandFaceContext } from '../../ui/band-illustration';
import { Icon } from '../../ui/icon';
import { HERO_THEME } from '../../ui/theme';
import { GESTURE_APPEARANCES } from './action-appearances';
import type { Gesture } from './gesture';

interface BandKeysFaceProps {
  hasMusicKeys: boolean;
  highlightedGesture: Gesture | null;
}

/** The band's music screen, or the symbol of a press on a band with a button. */
export function BandKeysFace({ hasMusicKeys, highlightedGesture: gesture }: BandKeysFaceProps) {
  const { scale } = use(BandFaceContext);
  const { primary, text } = HERO_THEME.colors;
  if (!hasMusicKeys) {
    return <BandIconFace icon={GESTURE_APPEARANCES[gesture ?? 'singlePress'].icon} color={text} />;
  }
  const isPrevious = gesture === 'musicPrevious';
  const isNext = gesture === 'musicNext';
  const isPlay = gesture !== null && !isPrevious && !isNext;

  return (
    <View style={{ alignItems: 'center', gap: 4 * scale }}>
      <Icon name="skip-previous" size={28 * scale} color={isPrevious ? primary : text} />
      <Icon name="play-circle" size={48 * scale} color={isPlay ? primary : text} />
      <Icon name="skip-next" size={28 * scale} color={isNext ? primary : text} />
    </View>
  );
}
