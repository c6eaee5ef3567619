import type { BandModelId } from '../../../src/band/band-models';
import { buildPayload, toLittleEndian } from '../build-payload';
import { createAlarmService } from './alarm-service';
import { createCannedReplyService } from './canned-reply-service';
import { createFileTransferService } from './file-transfer-service';
import { createFindService } from './find-service';
import { createMusicService } from './music-service';
import { createNotificationService } from './notification-service';
import { createReminderService } from './reminder-service';
import type { ServiceContext, SimulatedService } from './simulated-service';
import {
  createBatteryService,
  createDeviceInfoService,
  createLinkService,
} from './status-services';
import { createTimeService } from './time-service';
import { createVibrationService } from './vibration-service';
import { createWatchfaceService } from './watchface-service';

interface ServiceDefinition {
  endpoint: number;
  isEncrypted: boolean;
  createService: (context: ServiceContext) => SimulatedService;
}

const COMMON_SERVICES: ServiceDefinition[] = [
  { endpoint: 0x0000, isEncrypted: false, createService: createServiceListService },
  { endpoint: 0x000d, isEncrypted: false, createService: createFileTransferService },
  { endpoint: 0x000f, isEncrypted: false, createService: createAlarmService },
  { endpoint: 0x0013, isEncrypted: false, createService: createCannedReplyService },
  { endpoint: 0x0015, isEncrypted: false, createService: createLinkService },
  { endpoint: 0x0018, isEncrypted: true, createService: createVibrationService },
  { endpoint: 0x001a, isEncrypted: true, createService: createFindService },
  { endpoint: 0x001b, isEncrypted: false, createService: createMusicService },
  { endpoint: 0x001e, isEncrypted: true, createService: createNotificationService },
  { endpoint: 0x0023, isEncrypted: true, createService: createWatchfaceService },
  { endpoint: 0x0029, isEncrypted: false, createService: createBatteryService },
  { endpoint: 0x0038, isEncrypted: false, createService: createReminderService },
];

// Neither band's real list is known. The two models differ here to cover both paths of the adapter.
const AMAZFIT_SERVICES: ServiceDefinition[] = [
  ...COMMON_SERVICES,
  { endpoint: 0x0043, isEncrypted: false, createService: createDeviceInfoService },
  { endpoint: 0x0047, isEncrypted: false, createService: createTimeService },
];

export function listServices(modelId: BandModelId): ServiceDefinition[] {
  return modelId === 'amazfit-band-7' ? AMAZFIT_SERVICES : COMMON_SERVICES;
}

function createServiceListService({ hardware, sendMessage }: ServiceContext): SimulatedService {
  function sendList() {
    const records = listServices(hardware.model.id).map(({ endpoint, isEncrypted }) =>
      buildPayload(toLittleEndian(endpoint, 2), Number(isEncrypted)),
    );
    sendMessage(0x04, toLittleEndian(records.length, 2), ...records);
  }

  return { commands: { 0x03: sendList } };
}
