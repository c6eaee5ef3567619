import { ALERT_ICON_IDS, type AlertIconId } from '../../../src/band/alert-icons';
import type { BandInput } from '../band-firmware';
import { toLittleEndian } from '../build-payload';
import type { PayloadParser } from '../payload-parser';
import { ICON_FORMAT, ICON_SIDE_PIXELS } from './file-transfer-service';
import type { ServiceContext, SimulatedService } from './simulated-service';

const SERVICE_VERSION = 3;
const KIND_CALL = 0x03;
const STATE_SHOWN = 0x00;
const STATE_REMOVED = 0x02;
const MAX_BODY_BYTES = 506;

const VIBRATION_CATEGORY_BY_KIND: Readonly<Record<number, number>> = {
  0xfa: 0x00,
  [KIND_CALL]: 0x01,
  0x05: 0x02,
};

type Header = ReturnType<typeof readHeader>;
type Notification = Header & ReturnType<typeof readContent>;

export function createNotificationService(context: ServiceContext): SimulatedService {
  const { hardware, memory, sendMessage } = context;
  const { state } = hardware;
  /** By id. These wait for their icon, and are lost with the link. */
  const withheldNotifications = new Map<number, Notification>();

  function sendCapabilities() {
    sendMessage(0x02, SERVICE_VERSION);
  }

  function handleUpdate(parser: PayloadParser) {
    const header = readHeader(parser);
    if (header.isCall) updateCall(header, readCallerName(parser));
    else updateNotification({ ...header, ...readContent(parser) });
  }

  function updateCall({ isRemoved, category }: Header, callerName: string) {
    if (isRemoved) {
      state.endCall();
      return;
    }
    state.startCall(callerName);
    state.playPulses(memory.patternsByCategory.get(category) ?? []);
  }

  function updateNotification(notification: Notification) {
    const { notificationId, appId } = notification;
    if (notification.isRemoved) {
      withheldNotifications.delete(notificationId);
      state.removeAlert(notificationId);
    } else if (memory.iconAppIds.has(appId)) {
      showNotification(notification);
    } else {
      requestIcon(appId);
      withheldNotifications.set(notificationId, notification);
    }
  }

  function showNotification(notification: Notification) {
    const { notificationId, appId, title, body, canReply, category } = notification;
    withheldNotifications.delete(notificationId);
    state.showAlert({ notificationId, title, body, canReply, iconId: identifyIcon(appId) });
    state.playPulses(memory.patternsByCategory.get(category) ?? []);
  }

  function requestIcon(appId: string) {
    if (appId === '') throw new Error('appId must not be empty');
    const side = toLittleEndian(ICON_SIDE_PIXELS, 2);
    sendMessage(0x10, appId, ICON_FORMAT, side, side);
  }

  function handleIconDelivered(parser: PayloadParser) {
    const appId = parser.readTerminatedText();
    parser.expectBytes(0x01);
    if (!memory.iconAppIds.has(appId)) throw new Error(`Icon was not transferred: appId=${appId}`);
    for (const notification of withheldNotifications.values()) {
      if (notification.appId === appId) showNotification(notification);
    }
  }

  function handleInput(input: BandInput) {
    if (input.type === 'rejectCall') sendMessage(0x05, 0x01);
    if (input.type === 'silenceCall') sendMessage(0x05, 0x02);
    if (input.type === 'dismissAlert')
      sendMessage(0x05, 0x03, toLittleEndian(input.notificationId, 4));
    if (input.type === 'sendReply')
      sendMessage(0x04, toLittleEndian(input.notificationId, 4), input.text);
  }

  return {
    commands: {
      0x01: sendCapabilities,
      0x03: handleUpdate,
      0x06: validateReplyAck,
      0x11: handleIconDelivered,
    },
    handleInput,
  };
}

function readHeader(parser: PayloadParser) {
  const notificationId = parser.readUint32();
  const kind = parser.readUint8();
  const stateCode = parser.readUint8();
  const category = VIBRATION_CATEGORY_BY_KIND[kind];
  if (category === undefined || (stateCode !== STATE_SHOWN && stateCode !== STATE_REMOVED)) {
    throw new Error(`Unknown notification: kind=${kind}, stateCode=${stateCode}`);
  }
  const isRemoved = stateCode === STATE_REMOVED;
  return { notificationId, category, isCall: kind === KIND_CALL, isRemoved };
}

function readCallerName(parser: PayloadParser): string {
  parser.expectZeros(1);
  const callerName = parser.readTerminatedText();
  parser.expectZeros(2);
  const hasPhoneNumber = parser.readTerminatedText() !== '';
  parser.expectBytes(Number(hasPhoneNumber));
  return callerName;
}

function readContent(parser: PayloadParser) {
  const content = {
    appId: parser.readTerminatedText(),
    title: parser.readTerminatedText(),
    body: parser.readTerminatedText(),
    appName: parser.readTerminatedText(),
    canReply: parser.readBoolean(),
  };
  const bodyLength = new TextEncoder().encode(content.body).length;
  if (bodyLength > MAX_BODY_BYTES) throw new Error(`Body is too long: byteCount=${bodyLength}`);
  return content;
}

function validateReplyAck(parser: PayloadParser): void {
  parser.readUint32();
  parser.expectZeros(4);
}

/** A real band only draws the bitmap. The simulator names it from the app's synthetic appId. */
function identifyIcon(appId: string): AlertIconId {
  const iconName = /^smartband\.icon\.v\d+\.(\w+)$/.exec(appId)?.[1];
  return ALERT_ICON_IDS.find((iconId) => iconId === iconName) ?? 'app';
}
