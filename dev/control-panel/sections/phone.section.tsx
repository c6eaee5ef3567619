import { PERMISSION_NAMES } from '../../../src/platform/permissions';
import { Banner } from '../../../src/ui/banner';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup } from '../../../src/ui/chip';
import { RowGroup, ToggleRow } from '../../../src/ui/row';
import { Slider } from '../../../src/ui/slider';
import type { PanelProps, PanelSection } from '../panel-section';

function toSentenceCase(camelCaseName: string): string {
  const words = camelCaseName.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function PhoneSection({ harness }: PanelProps) {
  const { bluetooth, notificationListener, permissions, phoneStatus, ringer } = harness.platform;
  const { percent, isCharging } = phoneStatus.getBatteryStatus();

  return (
    <>
      {ringer.isRinging && <Banner tone="amber" icon="bell-ring" message="The phone is ringing." />}
      <RowGroup>
        <ToggleRow
          icon="minus-circle-outline"
          tone="violet"
          title="Do not disturb"
          isOn={notificationListener.isDoNotDisturbActive}
          onChange={(isActive) => notificationListener.setDoNotDisturb(isActive)}
        />
        <ToggleRow
          icon="bluetooth"
          tone="blue"
          title="Bluetooth"
          isOn={bluetooth.isEnabled()}
          onChange={(isEnabled) => bluetooth.setEnabled(isEnabled)}
        />
        <ToggleRow
          icon="cellphone"
          title="Screen on and unlocked"
          isOn={phoneStatus.isInUse}
          onChange={(isInUse) => phoneStatus.setInUse(isInUse)}
        />
        <ToggleRow
          icon="power-plug-outline"
          tone="amber"
          title="Charging"
          isOn={isCharging}
          onChange={(isPluggedIn) => phoneStatus.setBattery(percent, isPluggedIn)}
        />
      </RowGroup>
      <Card>
        <Slider
          label="Phone battery"
          valueText={`${percent}%`}
          value={percent}
          min={0}
          max={100}
          onChange={(value) => phoneStatus.setBattery(value, isCharging)}
        />
      </Card>
      <Card title="Permissions">
        <ChipGroup>
          {PERMISSION_NAMES.map((name) => (
            <Chip
              key={name}
              label={toSentenceCase(name)}
              selectionRole="checkbox"
              isSelected={permissions.isGranted(name)}
              onPress={() => permissions.setGranted(name, !permissions.isGranted(name))}
            />
          ))}
        </ChipGroup>
      </Card>
    </>
  );
}

export const section: PanelSection = {
  title: 'Phone',
  icon: 'cellphone',
  sortIndex: 30,
  Component: PhoneSection,
};
