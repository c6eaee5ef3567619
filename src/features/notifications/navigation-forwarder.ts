import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { readNavigationStep } from '../../rules/navigation-step';
import { getSourceKey } from '../../rules/source-key';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { AlertDispatcher } from './alert-dispatcher';

const NEAR_TURN_METERS = 100;

// Further than position noise, so the same instruction at this distance is the next turn.
const NEXT_TURN_METERS = 200;

const lastTurnSchema = z.object({
  packageId: z.string(),
  key: z.string(),
  sourceKey: z.string(),
  instructionFingerprint: z.number(),
  isNear: z.boolean(),
});

interface NavigationForwarderOptions {
  platform: Pick<PlatformAdapters, 'secureRandom'>;
  database: Database;
  alertQueue: AlertQueue;
  alertDispatcher: AlertDispatcher;
}

/** Alerts once for each instruction, and once more near its turn. */
export class NavigationForwarder {
  /** By app, because one route can have a second notification for wearables. */
  private readonly lastTurns: RecordCollection<z.infer<typeof lastTurnSchema>>;

  constructor(private readonly options: NavigationForwarderOptions) {
    this.lastTurns = options.database.openCollection({
      name: 'last-turns',
      schema: lastTurnSchema,
      getId: (turn) => turn.packageId,
    });
  }

  forwardDirections(notification: ClassifiedNotification): void {
    const { platform, alertQueue, alertDispatcher } = this.options;
    const { packageId, key } = notification;
    const { instructionFingerprint, distanceMeters } = readNavigationStep(notification);
    const isNear = distanceMeters !== null && distanceMeters <= NEAR_TURN_METERS;
    const isFar = distanceMeters !== null && distanceMeters > NEXT_TURN_METERS;
    const lastTurn = this.lastTurns.get(packageId);
    const hasCrossedThreshold = lastTurn?.isNear ? isFar : isNear;
    // Distance updates arrive about once a second, so they are not reported as decisions.
    if (lastTurn?.instructionFingerprint === instructionFingerprint && !hasCrossedThreshold) return;

    if (lastTurn) alertQueue.dropWaitingAlerts(lastTurn.sourceKey);
    alertDispatcher.dispatchItems([{ id: platform.secureRandom.createUuid(), notification }]);
    const sourceKey = getSourceKey(notification);
    this.lastTurns.put({ packageId, key, sourceKey, instructionFingerprint, isNear });
  }

  handleRemoval(key: string, packageId: string): void {
    const lastTurn = this.lastTurns.get(packageId);
    if (lastTurn?.key !== key) return;
    this.options.alertQueue.dropWaitingAlerts(lastTurn.sourceKey);
    this.lastTurns.remove(packageId);
  }
}
