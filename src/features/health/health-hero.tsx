import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { StatusPill } from '../../ui/status-pill';
import { HERO_THEME, SPACING } from '../../ui/theme';
import type { HealthStore } from './health-store';

export interface HealthHeroProps {
  bandConnection: BandConnection;
  healthStore: HealthStore;
}

/** The band with the number of problems, above `children`. */
export const HealthHero = observer(function HealthHero(
  props: HealthHeroProps & { children: ReactNode },
) {
  const { t } = useTranslation();
  const count = props.healthStore.problemCount;
  const tone = count > 0 ? 'amber' : 'primary';
  const illustration = (
    <BandIllustration model={props.bandConnection.model} width={64}>
      <Icon
        size={32}
        name={count > 0 ? 'alert-circle' : 'check-circle'}
        color={HERO_THEME.tones[tone].foreground}
      />
    </BandIllustration>
  );

  return (
    <HeroCard
      isInactive={count > 0}
      illustration={illustration}
      isIllustrationDecorative
      contentStyle={styles.content}
    >
      <StatusPill
        hasDot
        tone={tone}
        label={count > 0 ? t('health.problemCount', { count }) : t('health.noProblems')}
      />
      {props.children}
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  content: {
    minHeight: 168,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.gap,
  },
});
