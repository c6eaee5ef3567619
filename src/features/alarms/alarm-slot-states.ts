import { z } from 'zod';

import type { BandAlarmSlot } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import { isSameContent, resolveSlotContent } from './alarm-merge';

const slotStateSchema = z.object({
  slotIndex: z.int(),
  status: z.enum([
    /** At the last sync the band held `base`, or nothing if that is absent. */
    'known',
    /** The band holds an alarm that could not be imported. It is overwritten only on request. */
    'foreign',
    /** A write has started, or the owner chose to overwrite: the phone's version wins. */
    'claimed',
  ]),
  base: z
    .object({
      slotIndex: z.int(),
      hour: z.int(),
      minute: z.int(),
      weekdayMask: z.int(),
      isEnabled: z.boolean(),
      isSmart: z.boolean(),
    })
    .optional(),
});

const storedStatesSchema = z.object({
  bandKey: z.string(),
  pairingKey: z.string(),
  slots: z.array(slotStateSchema),
});

type SlotState = z.infer<typeof slotStateSchema>;

/** What the phone knows about each alarm slot of the paired band. Every read is observable. */
export class AlarmSlotStates {
  private readonly stored: RecordValue<z.infer<typeof storedStatesSchema>>;

  constructor(
    database: Database,
    private readonly bandConnection: BandConnection,
  ) {
    this.stored = database.openValue({
      name: 'alarm-slot-states',
      schema: storedStatesSchema,
      defaultValue: { bandKey: '', pairingKey: '', slots: [] },
    });
  }

  get hasReadPairedBand(): boolean {
    return this.stored.get().pairingKey === this.getKeys().pairingKey;
  }

  getState(slotIndex: number): SlotState {
    const state = this.listStates().find((slot) => slot.slotIndex === slotIndex);
    return state ?? { slotIndex, status: 'known' };
  }

  isForeign(slotIndex: number): boolean {
    return this.getState(slotIndex).status === 'foreign';
  }

  setState(state: SlotState): void {
    const previous = this.getState(state.slotIndex);
    if (previous.status === state.status && isSameContent(previous.base, state.base)) return;
    const otherStates = this.listStates().filter((slot) => slot.slotIndex !== state.slotIndex);
    this.stored.update({ slots: [...otherStates, state] });
  }

  /**
   * After a new pairing, forgets each state that `bandSlots` contradicts. A new or reset band's
   * empty slots then receive the phone's alarms, instead of counting as deletions.
   */
  adoptPairing(bandSlots: BandAlarmSlot[]): void {
    if (this.hasReadPairedBand) return;
    const slots = this.listStates().filter(({ slotIndex, base }) => {
      const bandSlot = bandSlots.find((slot) => slot.slotIndex === slotIndex);
      return base && isSameContent(resolveSlotContent(bandSlot, base), base);
    });
    this.stored.update({ ...this.getKeys(), slots });
  }

  private listStates(): SlotState[] {
    const { bandKey, slots } = this.stored.get();
    return bandKey === this.getKeys().bandKey ? slots : [];
  }

  private getKeys(): { bandKey: string; pairingKey: string } {
    const { band } = this.bandConnection;
    return {
      bandKey: [band?.macAddress, band?.modelId].join('/'),
      pairingKey: [band?.id, band?.authKeyRef].join('/'),
    };
  }
}
