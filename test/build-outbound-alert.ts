import type { OutboundAlert } from '../src/band/outbound-alert';

export function buildOutboundAlert(overrides: Partial<OutboundAlert> = {}): OutboundAlert {
  return {
    id: 'alert',
    kind: 'message',
    notificationId: 7,
    iconId: 'app',
    fallbackIconId: 'app',
    packageId: 'org.example.chat',
    appName: 'Chat',
    title: 'Maya',
    body: 'Lunch?',
    phoneNumber: null,
    canReply: false,
    vibration: [250],
    repeatCount: 1,
    createdAt: Date.UTC(2027, 0, 12),
    ...overrides,
  };
}
