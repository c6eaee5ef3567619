import { hex } from '@scure/base';

import { BAND_MODELS } from '../../../src/band/band-models';
import { getPairingMode, listPairingModes } from '../../../src/features/pairing/pairing-modes';
import { Card } from '../../../src/ui/card';
import { ChoiceChips } from '../../../src/ui/chip';
import { IconButton } from '../../../src/ui/icon-button';
import { Row, RowGroup, ToggleRow } from '../../../src/ui/row';
import { Slider } from '../../../src/ui/slider';
import { applyPairing } from '../apply-pairing';
import type { PanelProps, PanelSection } from '../panel-section';

const MODEL_OPTIONS = Object.values(BAND_MODELS).map(({ id, displayName }) => ({
  value: id,
  label: displayName,
}));

const MODE_LABELS = { shared: 'Shared link', direct: 'Direct', relay: 'Relay' };

function BandSection({ harness }: PanelProps) {
  const { band, platform, services } = harness;
  const { batteryPercent, isCharging } = band.state;
  const pairedBand = services.bandConnection.band;
  const pairingMode = pairedBand && getPairingMode(pairedBand);
  const pairingOptions = [
    { value: null, label: 'Not paired' },
    ...listPairingModes(band.model).map((value) => ({ value, label: MODE_LABELS[value] })),
  ];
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
        <ToggleRow
          icon="power-plug-outline"
          tone="violet"
          title="Charging"
          isOn={isCharging}
          onChange={(isPluggedIn) => band.setBattery(batteryPercent, isPluggedIn)}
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
          onChange={(modelId) => void applyPairing(harness, pairingMode, modelId)}
        />
      </Card>
      <Card title="Pairing">
        <ChoiceChips
          label="Pairing"
          options={pairingOptions}
          value={pairingMode}
          onChange={(value) => void applyPairing(harness, value)}
        />
      </Card>
    </>
  );
}

export const section: PanelSection = {
  title: 'Band',
  icon: 'watch',
  sortIndex: 20,
  Component: BandSection,
};
