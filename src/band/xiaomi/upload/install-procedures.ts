import { BandError, toBandError } from '../../band-error';
import { UploadError } from '../../upload/upload-error';
import type { UploadPayload } from '../../upload/upload-types';
import { encodeCommand } from '../messages/envelope';
import {
  encodeActivateWatchface,
  encodePrepareFirmware,
  encodePrepareWatchface,
} from '../messages/upload-messages';
import type { XiaomiConnection } from '../xiaomi-connection';
import { assertReadyStatus, type UploadTransfer } from './upload-transfer';

const FIRMWARE_RESULT_TIMEOUT_MS = 30_000;
const WATCHFACE_POLL_INTERVAL_MS = 10_000;
const WATCHFACE_POLL_COUNT = 12;
const WATCHFACE_VERIFICATION_FAILED = 0;
const WATCHFACE_SUCCESS_RESULTS = [2, 3];

interface Installation {
  connection: XiaomiConnection;
  transfer: UploadTransfer;
  payload: UploadPayload;
  md5: Uint8Array;
}

export async function installPayload(installation: Installation): Promise<void> {
  const { kind, version, watchfaceId } = installation.payload;
  if (kind === 'firmware' && version !== null) return installFirmware(installation, version);
  if (kind === 'watchface' && watchfaceId !== null) {
    return installWatchface(installation, watchfaceId);
  }
  throw new UploadError('unsupported-file', `Payload cannot be installed: kind=${kind}`);
}

/** Resolving does not prove success: only the version after the reboot does. */
async function installFirmware({ transfer, md5 }: Installation, version: string): Promise<void> {
  await transfer.requestPreparation(encodePrepareFirmware(version, md5), 'firmwarePrepared');
  await transfer.sendFile();
  try {
    const result = await transfer.waitForResult(FIRMWARE_RESULT_TIMEOUT_MS);
    if (result?.kind === 'firmwarePrepared') assertReadyStatus(result.status);
  } catch (error) {
    // A band may reboot without a report.
    if (toBandError(error).code !== 'disconnected') throw error;
  }
}

async function installWatchface(installation: Installation, watchfaceId: string): Promise<void> {
  const { connection, transfer, payload } = installation;
  const { file, versionCode } = payload;
  const command = encodePrepareWatchface({ watchfaceId, sizeBytes: file.sizeBytes, versionCode });
  await transfer.requestPreparation(command, 'watchfacePrepared');
  await transfer.sendFile();
  await waitForWatchface(installation, watchfaceId);
  await connection.sendCommand(encodeActivateWatchface(watchfaceId));
}

/** A band sometimes installs a watchface without reporting it, so its list is polled too. */
async function waitForWatchface(installation: Installation, watchfaceId: string): Promise<void> {
  for (let pollIndex = 0; pollIndex < WATCHFACE_POLL_COUNT; pollIndex += 1) {
    const message = await installation.transfer.waitForResult(WATCHFACE_POLL_INTERVAL_MS);
    if (message?.kind === 'watchfaceInstalled') {
      assertWatchfaceResult(message.result);
      return;
    }
    if (await isWatchfaceListed(installation.connection, watchfaceId)) return;
  }
  throw new BandError('timeout', `Watchface was not installed: pollCount=${WATCHFACE_POLL_COUNT}`);
}

function assertWatchfaceResult(result: number): void {
  if (WATCHFACE_SUCCESS_RESULTS.includes(result)) return;
  const code = result === WATCHFACE_VERIFICATION_FAILED ? 'verification-failed' : 'refused';
  throw new UploadError(code, `Watchface installation failed: result=${result}`);
}

async function isWatchfaceListed(
  connection: XiaomiConnection,
  watchfaceId: string,
): Promise<boolean> {
  try {
    const list = await connection.sendRequest(encodeCommand('getWatchfaces'), 'watchfaces');
    return list.watchfaces.some((watchface) => watchface.watchfaceId === watchfaceId);
  } catch (error) {
    // A band that is still installing may be busy or silent.
    if (toBandError(error).code === 'disconnected') throw error;
    return false;
  }
}
