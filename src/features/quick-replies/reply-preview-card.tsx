import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandModel } from '../../band/band-models';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Text } from '../../ui/text';
import { HERO_THEME, RADII, SPACING } from '../../ui/theme';
import { BandRepliesFace } from './band-replies-face';

interface ReplyPreviewCardProps {
  model: BandModel | null;
  text: string;
  /** The edited reply's index among `otherTexts`. */
  index: number;
  otherTexts: readonly string[];
}

/** The edited reply as a chat will show it, beside its entry in the band's list. */
export function ReplyPreviewCard({ model, text, index, otherTexts }: ReplyPreviewCardProps) {
  const { t } = useTranslation();
  const shownText = text.trim() || '…';
  const texts = [...otherTexts.slice(0, index), shownText, ...otherTexts.slice(index)];
  const illustration = (
    <BandIllustration model={model}>
      <BandRepliesFace texts={texts} selectedIndex={index} />
    </BandIllustration>
  );

  return (
    <HeroCard illustration={illustration} isIllustrationDecorative contentStyle={styles.content}>
      <View style={[styles.bubble, styles.receivedBubble]}>
        <Text>{t('quickReplies.editor.sampleMessage')}</Text>
      </View>
      <View style={[styles.bubble, styles.sentBubble]}>
        <Text numberOfLines={4} style={styles.sentText}>
          {shownText}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.smallGap },
  bubble: { maxWidth: '92%', borderRadius: 18, paddingHorizontal: 14, paddingVertical: 8 },
  receivedBubble: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: RADII.row,
    backgroundColor: HERO_THEME.colors.raised,
  },
  sentBubble: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: RADII.row,
    backgroundColor: HERO_THEME.colors.primary,
  },
  sentText: { color: HERO_THEME.colors.onPrimary },
});
