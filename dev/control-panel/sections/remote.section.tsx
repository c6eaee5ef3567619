import type { MusicKey } from '../../../src/band/band-event';
import { COMMAND_NAMES } from '../../../src/features/automation/command';
import { buildExampleExtras } from '../../../src/features/automation/command-examples';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup, ChoiceChips } from '../../../src/ui/chip';
import type { IconName } from '../../../src/ui/icon';
import { IconButton } from '../../../src/ui/icon-button';
import { RowGroup, ToggleRow } from '../../../src/ui/row';
import { StatusPill } from '../../../src/ui/status-pill';
import { Text } from '../../../src/ui/text';
import { pressBandKey, SAMPLE_TRACK } from '../../samples/sample-bindings';
import type { PanelProps, PanelSection } from '../panel-section';

const LISTED_BROADCAST_COUNT = 4;

const PLAYER_STATES = [
  { value: undefined, label: 'No player' },
  { value: true, label: 'Playing' },
  { value: false, label: 'Paused' },
];

function PressChips({ harness, bandKey }: PanelProps & { bandKey: 'button' | 'play' }) {
  return (
    <ChipGroup>
      {['Single press', 'Double press', 'Triple press'].map((label, index) => (
        <Chip
          key={label}
          label={label}
          onPress={() => void pressBandKey(harness, bandKey, index + 1)}
        />
      ))}
    </ChipGroup>
  );
}

function MusicScreenCard({ harness }: PanelProps) {
  const { band } = harness;
  const { music } = band.state;
  const keys: [key: MusicKey, icon: IconName, label: string][] = [
    ['volumeDown', 'volume-minus', 'Volume down'],
    ['previous', 'skip-previous', 'Previous'],
    music?.isPlaying ? ['pause', 'pause', 'Pause'] : ['play', 'play', 'Play'],
    ['next', 'skip-next', 'Next'],
    ['volumeUp', 'volume-plus', 'Volume up'],
  ];

  return (
    <Card title={music?.track || 'No music'}>
      {music?.artist ? <Text tone="neutral">{music.artist}</Text> : null}
      <ChipGroup>
        {keys.map(([key, icon, label]) => (
          <IconButton
            key={key}
            icon={icon}
            label={label}
            isTonal
            onPress={() => band.performInput({ type: 'pressMusicKey', key })}
          />
        ))}
      </ChipGroup>
      <PressChips harness={harness} bandKey="play" />
    </Card>
  );
}

function BandControls({ harness }: PanelProps) {
  const { band } = harness;
  const { capabilities } = band.model;

  return (
    <>
      {capabilities.button && (
        <Card title="The band's button">
          <PressChips harness={harness} bandKey="button" />
        </Card>
      )}
      <RowGroup>
        <ToggleRow
          icon="cellphone-sound"
          tone="blue"
          title="Find phone from the band"
          isDisabled={!capabilities.findPhone}
          isOn={band.state.isFindPhoneActive}
          onChange={(isActive) => band.performInput({ type: 'setFindPhone', isActive })}
        />
        <ToggleRow
          icon="music"
          tone="violet"
          title="Open Music on the band"
          isDisabled={!capabilities.musicKeys}
          isOn={band.state.isMusicScreenOpen}
          onChange={(isOpen) => band.performInput({ type: 'setMusicScreen', isOpen })}
        />
      </RowGroup>
      {band.state.isMusicScreenOpen && <MusicScreenCard harness={harness} />}
    </>
  );
}

/** In relay mode the official app passes the band's keys to this session. */
function RelaySessionCard({ harness: { platform } }: PanelProps) {
  const { sessionMetadata, sessionKeys } = platform.mediaControl;
  if (!sessionMetadata) return null;

  return (
    <Card title="The app's media session">
      <Text tone="neutral">{sessionMetadata.track}</Text>
      <ChipGroup>
        <Chip label="Previous" onPress={() => sessionKeys.emit('previous')} />
        <Chip label="Play or pause" onPress={() => sessionKeys.emit('playPause')} />
        <Chip label="Next" onPress={() => sessionKeys.emit('next')} />
      </ChipGroup>
    </Card>
  );
}

function PlayerCard({ harness }: PanelProps) {
  const { activityLauncher, camera, mediaControl } = harness.platform;
  const setPlayerState = (isPlaying: boolean | undefined) =>
    mediaControl.setNowPlaying(isPlaying === undefined ? null : { ...SAMPLE_TRACK, isPlaying });

  return (
    <Card
      title="The phone's player"
      accessory={<StatusPill label={`Volume ${mediaControl.getVolumePercent()}%`} tone="blue" />}
    >
      <ChoiceChips
        label="Player state"
        options={PLAYER_STATES}
        value={mediaControl.getNowPlaying()?.isPlaying}
        onChange={setPlayerState}
      />
      <Text variant="caption" tone="neutral">
        {[
          `Last key: ${mediaControl.sentKeys.at(-1) ?? 'none'}`,
          `Assistant starts: ${activityLauncher.voiceAssistantStartCount}`,
          `Photos: ${camera.savedPhotoCount}`,
        ].join(' · ')}
      </Text>
    </Card>
  );
}

function CommandsCard({ harness: { platform, services } }: PanelProps) {
  const { broadcasts } = platform;
  const { t } = services.localization;
  const token = services.automationStore.token ?? '';
  const commands = [
    ...COMMAND_NAMES.map((name) => ({
      label: t(`automation.commandNames.${name}`),
      extras: buildExampleExtras(name, token, t),
    })),
    { label: 'Wrong token', extras: buildExampleExtras('alert', 'wrong', t) },
  ];

  return (
    <Card title="Send an automation command">
      {!broadcasts.isCommandReceiverEnabled && (
        <Text variant="caption" tone="neutral">
          Turn on Accept commands in Button actions, under Automation apps.
        </Text>
      )}
      <ChipGroup>
        {commands.map(({ label, extras }) => (
          <Chip
            key={label}
            label={label}
            isDisabled={!broadcasts.isCommandReceiverEnabled}
            onPress={() => broadcasts.deliverCommand(extras)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

function SentBroadcastsCard({ harness }: PanelProps) {
  const { sentBroadcasts } = harness.platform.broadcasts;
  const lines = sentBroadcasts
    .slice(-LISTED_BROADCAST_COUNT)
    .reverse()
    .map(({ action, extras }) => `${action} ${JSON.stringify(extras)}`);

  return (
    <Card title="Broadcasts sent" accessory={<StatusPill label={String(sentBroadcasts.length)} />}>
      <Text variant="caption" tone="neutral">
        {lines.join('\n') || 'None yet'}
      </Text>
    </Card>
  );
}

function RemoteSection({ harness }: PanelProps) {
  return (
    <>
      <RelaySessionCard harness={harness} />
      <BandControls harness={harness} />
      <PlayerCard harness={harness} />
      <CommandsCard harness={harness} />
      <SentBroadcastsCard harness={harness} />
    </>
  );
}

export const section: PanelSection = {
  title: 'Remote',
  icon: 'gesture-tap',
  sortIndex: 25,
  Component: RemoteSection,
};
