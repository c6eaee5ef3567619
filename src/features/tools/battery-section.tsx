import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { RecordValue } from '../../storage/record-value';
import { CapabilityNotice } from '../../ui/capability-notice';
import { RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { SectionHint } from '../../ui/section-hint';
import { BatteryGauge } from './battery-gauge';
import { REARM_MARGIN_PERCENT } from './battery-threshold';
import { ThresholdRow } from './threshold-row';
import {
  HIGH_BATTERY_PERCENT_RANGE,
  LOW_BATTERY_PERCENT_RANGE,
  type ToolSettings,
} from './tool-settings';

interface BatterySectionProps {
  platform: Pick<PlatformAdapters, 'phoneStatus'>;
  bandConnection: BandConnection;
  toolSettings: RecordValue<ToolSettings>;
}

export const BatterySection = observer(function BatterySection(props: BatterySectionProps) {
  const { platform, bandConnection, toolSettings } = props;
  const { t } = useTranslation();
  const settings = toolSettings.get();
  const { lowBatteryPercent, highBatteryPercent, lowBandBatteryPercent } = settings;
  const markers = [
    { percent: lowBatteryPercent, tone: 'amber', isOn: settings.isLowBatteryAlertEnabled },
    { percent: highBatteryPercent, tone: 'primary', isOn: settings.isHighBatteryAlertEnabled },
  ] as const;
  const getValueProps = (value: number) => ({ value, valueText: t('common.percent', { value }) });

  return (
    <>
      <SectionHeader title={t('tools.sections.battery')} />
      <RowGroup>
        <BatteryGauge
          phoneStatus={platform.phoneStatus}
          markers={markers.filter(({ isOn }) => isOn)}
        />
        <ThresholdRow
          icon="battery-20"
          tone="amber"
          title={t('tools.phoneBattery.low.title')}
          subtitle={t('tools.phoneBattery.caption', { percent: lowBatteryPercent })}
          isOn={settings.isLowBatteryAlertEnabled}
          onChange={(isOn) => toolSettings.update({ isLowBatteryAlertEnabled: isOn })}
          slider={{
            label: t('tools.phoneBattery.low.slider'),
            ...getValueProps(lowBatteryPercent),
            min: LOW_BATTERY_PERCENT_RANGE.min,
            max: Math.min(LOW_BATTERY_PERCENT_RANGE.max, highBatteryPercent - 1),
            onChange: (percent) => toolSettings.update({ lowBatteryPercent: percent }),
          }}
        />
        <ThresholdRow
          icon="battery-charging-90"
          title={t('tools.phoneBattery.high.title')}
          subtitle={t('tools.phoneBattery.caption', { percent: highBatteryPercent })}
          isOn={settings.isHighBatteryAlertEnabled}
          onChange={(isOn) => toolSettings.update({ isHighBatteryAlertEnabled: isOn })}
          slider={{
            label: t('tools.phoneBattery.high.slider'),
            ...getValueProps(highBatteryPercent),
            min: Math.max(HIGH_BATTERY_PERCENT_RANGE.min, lowBatteryPercent + 1),
            max: HIGH_BATTERY_PERCENT_RANGE.max,
            onChange: (percent) => toolSettings.update({ highBatteryPercent: percent }),
          }}
        />
      </RowGroup>
      <RowGroup>
        <ThresholdRow
          icon="watch-variant"
          tone="blue"
          title={t('tools.bandBattery.alertTitle')}
          subtitle={t('tools.bandBattery.caption', { percent: lowBandBatteryPercent })}
          isOn={settings.isBandBatteryAlertEnabled}
          isDisabled={!bandConnection.hasCapability('battery')}
          onChange={(isOn) => toolSettings.update({ isBandBatteryAlertEnabled: isOn })}
          slider={{
            label: t('tools.bandBattery.slider'),
            ...getValueProps(lowBandBatteryPercent),
            ...LOW_BATTERY_PERCENT_RANGE,
            onChange: (percent) => toolSettings.update({ lowBandBatteryPercent: percent }),
          }}
        />
      </RowGroup>
      <CapabilityNotice
        capability={bandConnection.getCapability('battery')}
        model={bandConnection.model}
      />
      <SectionHint text={t('tools.phoneBattery.rearmHint', { percent: REARM_MARGIN_PERCENT })} />
    </>
  );
});
