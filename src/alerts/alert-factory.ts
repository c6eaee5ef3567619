import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../band/outbound-alert';
import { truncateToLength } from '../band/text-truncation';
import { VIBRATION_PRESETS } from '../band/vibration-pattern';
import type { Translate } from '../i18n/localization';
import type { PlatformAdapters } from '../platform/platform-adapters';
import type { Database } from '../storage/database';
import type { RecordValue } from '../storage/record-value';
import { cleanText } from './clean-text';
import { DELIVERED_ALERTS } from './delivered-alert';
import { limitAlertText } from './format-alert';
import { type AlertRequest, QUEUED_ALERTS, type QueuedAlert } from './queued-alert';

const MAX_NOTIFICATION_ID = 2 ** 31 - 1;

/** Completes an AlertRequest with defaults, text limits and the next `notificationId`. */
export class AlertFactory {
  private readonly counter: RecordValue<{ lastNotificationId: number }>;

  constructor(
    private readonly database: Database,
    private readonly platform: Pick<PlatformAdapters, 'clock' | 'secureRandom'>,
    private readonly t: Translate,
  ) {
    this.counter = database.openValue({
      name: 'alert-counter',
      schema: z.object({ lastNotificationId: z.int().min(0) }),
      defaultValue: { lastNotificationId: 0 },
    });
  }

  createAlert(request: AlertRequest): QueuedAlert {
    const notificationId = (this.getLastNotificationId() % MAX_NOTIFICATION_ID) + 1;
    this.counter.update({ lastNotificationId: notificationId });
    const appName = cleanText(request.appName ?? '') || this.t('common.appShortName');
    return {
      id: request.id ?? this.platform.secureRandom.createUuid(),
      kind: request.kind,
      notificationId,
      iconId: request.iconId ?? 'app',
      fallbackIconId: request.fallbackIconId ?? 'app',
      ...limitAlertText({ title: request.title ?? '', body: request.body ?? '' }),
      appName: truncateToLength(appName, MAX_TITLE_LENGTH),
      packageId: request.packageId ?? null,
      phoneNumber: request.phoneNumber ?? null,
      canReply: request.canReply ?? false,
      vibration: request.vibration ?? VIBRATION_PRESETS.short,
      repeatCount: request.repeatCount ?? 1,
      createdAt: this.platform.clock.getNowMs(),
      sourceKey: request.sourceKey ?? null,
      isVip: request.isVip ?? false,
      itemCount: request.itemCount ?? 1,
      failureCount: 0,
    };
  }

  /** A damaged counter must not restart, or a reply to an old alert could reach a new one's chat. */
  private getLastNotificationId(): number {
    const { lastNotificationId } = this.counter.get();
    if (lastNotificationId > 0) return lastNotificationId;
    const alerts = [
      ...this.database.openCollection(QUEUED_ALERTS).getAll(),
      ...this.database.openCollection(DELIVERED_ALERTS).getAll(),
    ];
    return alerts.reduce((maxId, alert) => Math.max(maxId, alert.notificationId), 0);
  }
}
