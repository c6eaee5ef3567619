import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BandModel } from '../band/band-models';
import type { Capability } from '../band/capabilities';
import type { Translate } from '../i18n/localization';
import { Banner } from './banner';
import { StatusPill } from './status-pill';

/** One sentence on why an option is unavailable, `Experimental`, or undefined if it is supported. */
export function describeCapability(
  capability: Capability,
  model: BandModel | null,
  t: Translate,
): string | undefined {
  if (capability.level === 'unsupported') {
    return t(`band.unsupported.${capability.reason}`, { model: model?.displayName });
  }
  return capability.level === 'experimental' ? t('band.experimental') : undefined;
}

interface CapabilityNoticeProps {
  capability: Capability;
  model: BandModel | null;
  /** A sentence about this option, shown when the model itself lacks it. */
  modelMessage?: string;
}

/** A banner for an unsupported option, a label for an experimental one, and otherwise nothing. */
export function CapabilityNotice({ capability, model, modelMessage }: CapabilityNoticeProps) {
  const { t } = useTranslation();
  const description = describeCapability(capability, model, t);
  if (description === undefined) return null;
  if (capability.level === 'unsupported') {
    return <Banner message={(capability.reason === 'model' && modelMessage) || description} />;
  }
  return (
    <View style={{ alignItems: 'flex-start' }}>
      <StatusPill label={description} tone="violet" />
    </View>
  );
}
