import { z } from 'zod';

import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';

export const REARM_MARGIN_PERCENT = 5;

const thresholdStateSchema = z.object({
  id: z.string(),
  thresholdPercent: z.int(),
  /** The distance from the last level to the threshold. Negative beyond the threshold. */
  marginPercent: z.number(),
  isArmed: z.boolean(),
  crossingCount: z.int(),
});

interface BatteryThresholdOptions {
  id: string;
  direction: 'falling' | 'rising';
  /** Runs again with the same `crossingId` if the process dies before the crossing is stored. */
  onCrossing: (percent: number, crossingId: string) => void;
  onRearm: () => void;
}

/** Reports once that a level has reached a threshold, and re-arms when it has moved 5% back. */
export class BatteryThreshold {
  private readonly states: RecordCollection<z.infer<typeof thresholdStateSchema>>;

  constructor(
    database: Database,
    private readonly options: BatteryThresholdOptions,
  ) {
    this.states = database.openCollection({
      name: 'battery-thresholds',
      schema: thresholdStateSchema,
      getId: (state) => state.id,
    });
  }

  checkLevel(percent: number, thresholdPercent: number): void {
    const { id, direction, onCrossing, onRearm } = this.options;
    const marginPercent = (percent - thresholdPercent) * (direction === 'falling' ? 1 : -1);
    const state = this.states.get(id);
    if (state?.thresholdPercent !== thresholdPercent) {
      // Moving the threshold past the level is not a crossing.
      const crossingCount = state?.crossingCount ?? 0;
      this.states.put({ id, thresholdPercent, marginPercent, isArmed: true, crossingCount });
      return;
    }
    if (marginPercent === state.marginPercent) return;

    if (state.isArmed && state.marginPercent >= 0 && marginPercent <= 0) {
      const crossingCount = state.crossingCount + 1;
      onCrossing(percent, `${id}/${crossingCount}`);
      this.states.put({ ...state, marginPercent, isArmed: false, crossingCount });
    } else if (!state.isArmed && marginPercent >= REARM_MARGIN_PERCENT) {
      onRearm();
      this.states.put({ ...state, marginPercent, isArmed: true });
    } else {
      this.states.put({ ...state, marginPercent });
    }
  }
}
