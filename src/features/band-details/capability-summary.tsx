import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { CAPABILITY_NAMES } from '../../band/band-models';
import type { Capability } from '../../band/capabilities';
import { Card } from '../../ui/card';
import { PillList } from '../../ui/pill-list';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

const UNSUPPORTED_REASONS = ['keyRequired', 'relay', 'model'] as const;

function getGroupName(capability: Capability) {
  return capability.level === 'unsupported' ? capability.reason : capability.level;
}

/** Every capability, grouped by its level or by the reason that it is unsupported. */
export const CapabilitySummary = observer(function CapabilitySummary({
  bandConnection,
}: {
  bandConnection: BandConnection;
}) {
  const { t } = useTranslation();
  const listLabels = (groupName: ReturnType<typeof getGroupName>) =>
    CAPABILITY_NAMES.filter(
      (name) => getGroupName(bandConnection.getCapability(name)) === groupName,
    ).map((name) => t(`bandDetails.capability.${name}`));
  const experimentalLabels = listLabels('experimental');

  return (
    <>
      <SectionHeader title={t('bandDetails.supported')} />
      <Card>
        <PillList labels={[t('pairing.mode.benefit.rules'), ...listLabels('supported')]} />
      </Card>
      {experimentalLabels.length > 0 && (
        <Card title={t('band.experimental')}>
          <Text variant="caption" tone="neutral">
            {t('bandDetails.experimentalHint')}
          </Text>
          <PillList labels={experimentalLabels} tone="violet" />
        </Card>
      )}
      <SectionHeader title={t('bandDetails.unsupported')} />
      {UNSUPPORTED_REASONS.map((reason) => {
        const labels = listLabels(reason);
        if (labels.length === 0) return null;
        const model = bandConnection.model?.displayName;
        return (
          <Card key={reason} title={t(`bandDetails.unsupportedReason.${reason}`, { model })}>
            <PillList labels={labels} tone={reason === 'model' ? 'neutral' : 'amber'} />
          </Card>
        );
      })}
    </>
  );
});
