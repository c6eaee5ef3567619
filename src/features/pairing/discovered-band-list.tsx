import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../ui/icon';
import { Row, RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { useTheme } from '../../ui/theme';
import type { DiscoveredBand, SignalStrength } from './band-scan-store';

const SOURCES = ['connected', 'bonded', 'nearby'] as const;
const ADDRESS_SUFFIX_LENGTH = 5;

const SIGNAL_ICONS: Record<SignalStrength, IconName> = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
};

function DiscoveredBandRow({ band, onPress }: { band: DiscoveredBand; onPress: () => void }) {
  const { t } = useTranslation();
  const { address, name, model, signalStrength } = band;
  const tone = model ? 'primary' : 'neutral';
  const { foreground } = useTheme().tones[tone];
  const description = t(
    signalStrength ? `pairing.scan.signal.${signalStrength}` : 'pairing.scan.knownBand',
    { model: model?.displayName, addressSuffix: address.slice(-ADDRESS_SUFFIX_LENGTH) },
  );

  return (
    <Row
      icon="watch"
      tone={tone}
      title={name}
      subtitle={model ? description : t('pairing.scan.unsupported')}
      subtitleTone={model ? 'neutral' : 'red'}
      trailing={signalStrength && <Icon name={SIGNAL_ICONS[signalStrength]} color={foreground} />}
      onPress={onPress}
    />
  );
}

interface DiscoveredBandListProps {
  bands: DiscoveredBand[];
  onSelect: (band: DiscoveredBand) => void;
}

export function DiscoveredBandList({ bands, onSelect }: DiscoveredBandListProps) {
  const { t } = useTranslation();

  return SOURCES.map((source) => {
    const sectionBands = bands.filter((band) => band.source === source);
    if (sectionBands.length === 0) return null;
    return (
      <Fragment key={source}>
        <SectionHeader title={t(`pairing.scan.${source}`)} />
        <RowGroup>
          {sectionBands.map((band) => (
            <DiscoveredBandRow key={band.address} band={band} onPress={() => onSelect(band)} />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}
