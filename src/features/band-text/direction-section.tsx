import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  type BandTextSettings,
  MAX_LINE_LENGTH,
  MIN_LINE_LENGTH,
} from '../../alerts/band-text-settings';
import type { BandTextStore } from '../../alerts/band-text-store';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { Stepper } from '../../ui/stepper';

interface DirectionSectionProps {
  bandTextStore: BandTextStore;
  settings: BandTextSettings;
}

/** The message key that says why reordering would have no effect, or null if it would. */
function findDisabledReasonKey({ isRelayed, font }: BandTextStore) {
  if (isRelayed) return 'bandText.direction.relayHint';
  const hasRightToLeftScript = font.scripts.includes('arabic') || font.scripts.includes('hebrew');
  return hasRightToLeftScript ? null : 'bandText.direction.scriptHint';
}

export const DirectionSection = observer(function DirectionSection(props: DirectionSectionProps) {
  const { bandTextStore, settings } = props;
  const { t } = useTranslation();
  const disabledReasonKey = findDisabledReasonKey(bandTextStore);
  const isReordering = settings.reordersRightToLeft && disabledReasonKey === null;

  return (
    <>
      <SectionHeader title={t('bandText.direction.title')} />
      <RowGroup>
        <ToggleRow
          icon="format-pilcrow-arrow-left"
          tone="violet"
          title={t('bandText.direction.switch')}
          subtitle={t(disabledReasonKey ?? 'bandText.direction.hint')}
          isOn={isReordering}
          isDisabled={disabledReasonKey !== null}
          onChange={(reordersRightToLeft) => bandTextStore.updateSettings({ reordersRightToLeft })}
        />
        {isReordering && (
          <Row
            icon="wrap"
            tone="violet"
            title={t('bandText.direction.lineLength')}
            control={
              <Stepper
                label={t('bandText.direction.lineLength')}
                valueText={String(settings.rightToLeftLineLength)}
                value={settings.rightToLeftLineLength}
                min={MIN_LINE_LENGTH}
                max={MAX_LINE_LENGTH}
                onChange={(value) => bandTextStore.updateSettings({ rightToLeftLineLength: value })}
              />
            }
          />
        )}
      </RowGroup>
    </>
  );
});
