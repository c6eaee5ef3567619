import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandModel } from '../../band/band-models';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Text } from '../../ui/text';
import { HERO_THEME, SPACING } from '../../ui/theme';
import { ACTION_APPEARANCES, GESTURE_APPEARANCES } from './action-appearances';
import { BandKeysFace } from './band-keys-face';
import type { ActionType } from './button-action';
import type { Gesture } from './gesture';

interface BindingHeroProps {
  model: BandModel | null;
  hasMusicKeys: boolean;
  gesture: Gesture;
  type: ActionType | null;
}

/** Draws the gesture on the band, and the action that it leads to. */
export function BindingHero({ model, hasMusicKeys, gesture, type }: BindingHeroProps) {
  const { t } = useTranslation();

  return (
    <HeroCard
      isIllustrationDecorative
      contentStyle={styles.content}
      illustration={
        <BandIllustration model={model} width={70}>
          <BandKeysFace hasMusicKeys={hasMusicKeys} highlightedGesture={gesture} />
        </BandIllustration>
      }
    >
      <View style={styles.diagram}>
        <IconBadge icon={GESTURE_APPEARANCES[gesture].icon} tone="neutral" size={48} />
        <Icon name="arrow-right" color={HERO_THEME.colors.mutedText} />
        <IconBadge icon={type ? ACTION_APPEARANCES[type].icon : 'help'} size={48} />
      </View>
      <Text variant="screenTitle" role="heading">
        {type ? t(`buttonActions.types.${type}.title`) : t('buttonActions.editor.choose')}
      </Text>
      {type && (
        <Text variant="caption" tone="neutral">
          {t(`buttonActions.types.${type}.caption`)}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    marginBottom: SPACING.gap,
  },
});
