import type { BadgeAppearance } from '../../ui/icon-badge';
import type { ActionType } from './button-action';
import type { Gesture } from './gesture';

export const GESTURE_APPEARANCES: Record<Gesture, BadgeAppearance> = {
  musicNext: { icon: 'skip-next', tone: 'primary' },
  musicPrevious: { icon: 'skip-previous', tone: 'blue' },
  musicPlay: { icon: 'play-pause', tone: 'violet' },
  singlePress: { icon: 'gesture-tap', tone: 'amber' },
  doublePress: { icon: 'gesture-double-tap', tone: 'amber' },
  triplePress: { icon: 'dots-horizontal', tone: 'amber' },
};

export const ACTION_APPEARANCES: Record<ActionType, BadgeAppearance> = {
  findPhone: { icon: 'cellphone-sound', tone: 'blue' },
  selfie: { icon: 'camera-outline', tone: 'blue' },
  voiceAssistant: { icon: 'microphone-outline', tone: 'blue' },
  http: { icon: 'web', tone: 'primary' },
  webhook: { icon: 'webhook', tone: 'primary' },
  speakerRoutine: { icon: 'speaker-wireless', tone: 'primary' },
  broadcast: { icon: 'robot-outline', tone: 'primary' },
  taskerTask: { icon: 'flash-outline', tone: 'primary' },
  switchProfile: { icon: 'swap-horizontal', tone: 'amber' },
  pauseAlerts: { icon: 'bell-sleep-outline', tone: 'amber' },
  startCountdown: { icon: 'timer-sand', tone: 'amber' },
  resendAlert: { icon: 'replay', tone: 'amber' },
  playPause: { icon: 'play-pause', tone: 'violet' },
  nextTrack: { icon: 'skip-next', tone: 'violet' },
  previousTrack: { icon: 'skip-previous', tone: 'violet' },
};
