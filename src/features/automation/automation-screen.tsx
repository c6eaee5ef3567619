import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { BandAlertFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { Banner } from '../../ui/banner';
import { HeroCard } from '../../ui/hero-card';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { AutomationStore } from './automation-store';
import type { CommandStore } from './command-store';
import { CommandExamplesCard, EventExamplesCard } from './example-cards';
import { LastCommandRow } from './last-command-row';
import { TokenCard } from './token-card';

interface AutomationScreenProps {
  platform: Pick<PlatformAdapters, 'buildInfo' | 'clipboard'>;
  automationStore: AutomationStore;
  bandConnection: BandConnection;
  commandStore: CommandStore;
}

export const AutomationScreen = observer(function AutomationScreen(props: AutomationScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('automation.title')}>
      <HeroCard
        isIllustrationDecorative
        contentStyle={{ gap: SPACING.smallGap, justifyContent: 'center' }}
        illustration={
          <BandIllustration model={props.bandConnection.model} width={76}>
            <BandAlertFace iconId="star" title={t('automation.exampleText')} body="" />
          </BandIllustration>
        }
      >
        <Text variant="screenTitle" role="heading">
          {t('automation.hero.title')}
        </Text>
        <Text variant="caption" tone="neutral">
          {t('automation.hero.caption')}
        </Text>
      </HeroCard>
      <CommandsSection {...props} />
      <EventsSection {...props} />
      <SectionHeader title={t('navigation.help')} />
      <RowGroup>
        <Row
          icon="book-open-outline"
          tone="amber"
          title={t('automation.recipes')}
          onPress={() => router.push('/help/automation')}
        />
      </RowGroup>
    </Screen>
  );
});

const CommandsSection = observer(function CommandsSection(props: AutomationScreenProps) {
  const { automationStore, commandStore } = props;
  const { buildInfo, clipboard } = props.platform;
  const { settings, token } = automationStore;
  const { areCommandsEnabled } = settings.get();
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('automation.commands.section')} />
      <RowGroup>
        <ToggleRow
          icon="import"
          tone="blue"
          title={t('automation.commands.title')}
          subtitle={t('automation.commands.caption')}
          isOn={areCommandsEnabled}
          onChange={(isOn) => settings.update({ areCommandsEnabled: isOn })}
        />
        {areCommandsEnabled && <LastCommandRow commandStore={commandStore} />}
      </RowGroup>
      {areCommandsEnabled && token !== null && (
        <>
          <TokenCard
            clipboard={clipboard}
            token={token}
            onRegenerate={() => automationStore.regenerateToken()}
          />
          <CommandExamplesCard
            clipboard={clipboard}
            packageId={buildInfo.packageId}
            token={token}
          />
        </>
      )}
    </>
  );
});

const EventsSection = observer(function EventsSection(props: AutomationScreenProps) {
  const { buildInfo, clipboard } = props.platform;
  const { settings } = props.automationStore;
  const isRelayMode = props.bandConnection.band?.mode === 'relay';
  const areEventsEnabled = settings.get().areEventsEnabled && !isRelayMode;
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('automation.events.section')} />
      <RowGroup>
        <ToggleRow
          icon="export"
          tone="violet"
          title={t('automation.events.title')}
          subtitle={t('automation.events.caption')}
          isOn={areEventsEnabled}
          isDisabled={isRelayMode}
          onChange={(isOn) => settings.update({ areEventsEnabled: isOn })}
        />
      </RowGroup>
      {isRelayMode && <Banner message={t('band.unsupported.relay')} />}
      {areEventsEnabled && (
        <EventExamplesCard clipboard={clipboard} packageId={buildInfo.packageId} />
      )}
    </>
  );
});
