import { hex } from '@scure/base';

import { BAND_MODELS, type BandModelId } from '../../../src/band/band-models';
import { Card } from '../../../src/ui/card';
import { ChoiceChips } from '../../../src/ui/chip';
import { IconButton } from '../../../src/ui/icon-button';
import { Row, RowGroup, ToggleRow } from '../../../src/ui/row';
import { Slider } from '../../../src/ui/slider';
import { Text } from '../../../src/ui/text';
import type { AppHarness } from '../../app-harness';
import type { PanelProps, PanelSection } from '../panel-section';

const MODEL_OPTIONS = Object.values(BAND_MODELS).map(({ id, displayName }) => ({
  value: id,
  label: displayName,
}));

const PAIRING_OPTIONS = [
  { value: 'unpaired', label: 'Not paired' },
  { value: 'direct', label: 'Direct' },
  { value: 'relay', label: 'Relay' },
] as const;

type Pairing = (typeof PAIRING_OPTIONS)[number]['value'];

async function applyPairing(harness: AppHarness, pairing: Pairing, modelId?: BandModelId) {
  await harness.services.bandConnection.forgetBand();
  if (modelId) harness.replaceBand(modelId);
  if (pairing === 'unpaired') return;
  harness.platform.permissions.setGranted('bluetooth', true);
  harness.platform.permissions.setGranted('postNotifications', true);
  harness.band.setOfficialAppConnected(false);
  await harness.pairBand({ mode: pairing });
}

function BandSection({ harness }: PanelProps) {
  const { band, platform, services } = harness;
  const { batteryPercent, isCharging } = band.state;
  const pairing = services.bandConnection.band?.mode ?? 'unpaired';
  const authKeyHex = hex.encode(band.authKey);

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon="signal"
          title="In range"
          isOn={band.isInRange}
          onChange={(isInRange) => band.setInRange(isInRange)}
        />
        <ToggleRow
          icon="link-variant"
          tone="blue"
          title="Official app is connected"
          isOn={band.isOfficialAppConnected}
          onChange={(isConnected) => band.setOfficialAppConnected(isConnected)}
        />
        <Row
          icon="key-outline"
          tone="amber"
          title="Auth key"
          subtitle={authKeyHex}
          control={
            <IconButton
              icon="content-copy"
              label="Copy the key to the phone's clipboard"
              onPress={() => void platform.clipboard.copyText(authKeyHex)}
            />
          }
        />
      </RowGroup>
      <Card>
        <Slider
          label="Band battery"
          valueText={`${batteryPercent}%`}
          value={batteryPercent}
          min={0}
          max={100}
          onChange={(percent) => band.setBattery(percent, isCharging)}
        />
      </Card>
      <Card title="Model">
        <ChoiceChips
          label="Model"
          options={MODEL_OPTIONS}
          value={band.model.id}
          onChange={(modelId) => void applyPairing(harness, pairing, modelId)}
        />
        <Text variant="rowTitle">Pairing</Text>
        <ChoiceChips<Pairing>
          label="Pairing"
          options={PAIRING_OPTIONS}
          value={pairing}
          onChange={(value) => void applyPairing(harness, value)}
        />
      </Card>
    </>
  );
}

export const section: PanelSection = { title: 'Band', sortIndex: 20, Component: BandSection };
