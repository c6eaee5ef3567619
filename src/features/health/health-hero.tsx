import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import type { Translate } from '../../i18n/localization';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import type { BadgeAppearance } from '../../ui/icon-badge';
import { StatusPill } from '../../ui/status-pill';
import { HERO_THEME, SPACING } from '../../ui/theme';
import type { HealthStore } from './health-store';

export interface HealthHeroProps {
  bandConnection: BandConnection;
  healthStore: HealthStore;
}

function describeHealth(
  { overallStatus, problemCount: count }: HealthStore,
  t: Translate,
): BadgeAppearance & { label: string } {
  if (count > 0) {
    return { icon: 'alert-circle', tone: 'amber', label: t('health.problemCount', { count }) };
  }
  if (overallStatus === 'running') {
    return { icon: 'timer-sand', tone: 'blue', label: t('health.status.running') };
  }
  return { icon: 'check-circle', tone: 'primary', label: t('health.noProblems') };
}

/** The band with the number of problems, above `children`. */
export const HealthHero = observer(function HealthHero(
  props: HealthHeroProps & { children: ReactNode },
) {
  const { t } = useTranslation();
  const { icon, tone, label } = describeHealth(props.healthStore, t);
  const illustration = (
    <BandIllustration model={props.bandConnection.model} width={64}>
      <Icon size={32} name={icon} color={HERO_THEME.tones[tone].foreground} />
    </BandIllustration>
  );

  return (
    <HeroCard
      isInactive={props.healthStore.overallStatus !== 'passed'}
      illustration={illustration}
      isIllustrationDecorative
      contentStyle={styles.content}
    >
      <StatusPill hasDot tone={tone} label={label} />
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
