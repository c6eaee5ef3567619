import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BandModel } from '../../band/band-models';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Text } from '../../ui/text';
import { HERO_THEME, SPACING } from '../../ui/theme';
import { Ripples } from './ripples';

interface BandHeroProps {
  model: BandModel | null;
  isInactive?: boolean;
  /** The content of the band's screen. */
  children: ReactNode;
}

/** A large centred band, with ripples unless it is inactive. */
export function LargeBandHero(props: BandHeroProps & { isAnimated?: boolean }) {
  const { model, isInactive, isAnimated = false, children } = props;
  const illustration = (
    <>
      {!isInactive && <Ripples size={420} isAnimated={isAnimated} rippleStyle={styles.ripple} />}
      <BandIllustration model={model} width={isInactive ? 96 : 124}>
        {children}
      </BandIllustration>
    </>
  );
  return <HeroCard isInactive={isInactive} illustration={illustration} style={styles.largeCard} />;
}

/** The centred text below a LargeBandHero. */
export function HeroCaption({ title, message }: { title: string; message: string }) {
  return (
    <View aria-live="polite" style={styles.status}>
      <Text variant="screenTitle" role="heading" isCentered>
        {title}
      </Text>
      <Text tone="neutral" isCentered>
        {message}
      </Text>
    </View>
  );
}

/** A heading and one or two sentences beside the band. */
export function CaptionedBandHero(props: BandHeroProps & { title: string; message: string }) {
  const { model, isInactive, title, message, children } = props;
  const illustration = (
    <BandIllustration model={model} width={76}>
      {children}
    </BandIllustration>
  );

  return (
    <HeroCard
      isInactive={isInactive}
      illustration={illustration}
      isIllustrationDecorative
      contentStyle={styles.caption}
    >
      <Text variant="screenTitle" role="heading" aria-live="polite">
        {title}
      </Text>
      <Text tone="neutral">{message}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  largeCard: { flexGrow: 1, maxHeight: 400 },
  ripple: { borderWidth: 2, borderColor: `${HERO_THEME.colors.primary}55` },
  status: { gap: SPACING.smallGap, paddingHorizontal: SPACING.gap, paddingTop: SPACING.gap },
  caption: { justifyContent: 'center', gap: SPACING.smallGap },
});
