import type { Clock } from '../../platform/clock';
import type { Emitter } from '../../platform/emitter';
import type { ErrorLog } from '../../platform/error-log';
import { logBandError } from '../band-error';
import type { BandEvent } from '../band-event';
import type { BandModel } from '../band-models';
import { compareFirmwareVersions } from '../firmware-version';
import type { SessionTimers } from '../session-timers';
import type { HuamiLink } from './huami-link';
import type { HuamiProfile } from './huami-profiles';

const MI_BAND_2_FIRST_TEXT_FIRMWARE = '1.0.1.28';

/** The objects that the parts of one adapter share. */
export interface HuamiSession {
  readonly model: BandModel;
  readonly profile: HuamiProfile;
  readonly link: HuamiLink;
  readonly timers: SessionTimers;
  readonly events: Emitter<BandEvent>;
  readonly clock: Clock;
  readonly errorLog: ErrorLog;
  /** Authentication refreshes it. Null if the band has never reported one. */
  firmwareVersion: string | null;
}

/** Early Mi Band 2 firmware has no text and no app icons. An unknown version counts as new. */
export function canShowText({ profile, firmwareVersion }: HuamiSession): boolean {
  return (
    profile.alertFormat !== 'icon-then-text' ||
    firmwareVersion === null ||
    compareFirmwareVersions(firmwareVersion, MI_BAND_2_FIRST_TEXT_FIRMWARE) >= 0
  );
}

/** Like `runDetached`, but does not log a lost link, which BandConnection reports. */
export function runDetachedInSession(
  session: HuamiSession,
  operationName: string,
  task: Promise<unknown>,
): void {
  task.catch((error: unknown) => logBandError(session.errorLog, operationName, error));
}
