import { z } from 'zod';

import type { BandConnection } from '../../band/band-connection';
import type { Capability } from '../../band/capabilities';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { CollectionDefinition, ValueDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';
import {
  type ActionType,
  type ButtonAction,
  buttonActionSchema,
  needsDirectConnection,
} from './button-action';
import { type Gesture, GESTURES, gestureSchema, PRESS_GESTURES } from './gesture';

const buttonBindingSchema = z.object({
  gesture: gestureSchema,
  action: buttonActionSchema,
  isEnabled: z.boolean(),
});

export type ButtonBinding = z.infer<typeof buttonBindingSchema>;

export const BUTTON_BINDINGS: CollectionDefinition<ButtonBinding> = {
  name: 'button-bindings',
  schema: buttonBindingSchema,
  getId: (binding) => binding.gesture,
};

const buttonSettingsSchema = z.object({ isRelaySessionEnabled: z.boolean() });

type ButtonSettings = z.infer<typeof buttonSettingsSchema>;

export const BUTTON_SETTINGS: ValueDefinition<ButtonSettings> = {
  name: 'button-settings',
  schema: buttonSettingsSchema,
  defaultValue: { isRelaySessionEnabled: false },
};

/** The action of each gesture, and which of them apply to the paired band. Reads are observable. */
export class BindingStore {
  readonly settings: RecordValue<ButtonSettings>;
  private readonly bindings: RecordCollection<ButtonBinding>;

  constructor(
    database: Database,
    private readonly bandConnection: BandConnection,
  ) {
    this.bindings = database.openCollection(BUTTON_BINDINGS);
    this.settings = database.openValue(BUTTON_SETTINGS);
  }

  get isRelayMode(): boolean {
    return this.bandConnection.band?.mode === 'relay';
  }

  get isRelaySessionActive(): boolean {
    const isConnected = this.bandConnection.state === 'connected';
    return this.isRelayMode && isConnected && this.canReceiveGesture('musicPlay');
  }

  /** True on a model whose presses are counted on its play/pause key. */
  get countsPlayKey(): boolean {
    return this.bandConnection.model?.capabilities.musicKeys !== undefined;
  }

  get activeBindings(): ButtonBinding[] {
    return GESTURES.map((gesture) => this.getBinding(gesture))
      .filter((binding) => binding !== undefined)
      .filter((binding) => this.isBindingActive(binding));
  }

  get hasMultiPressAction(): boolean {
    return Boolean(this.getActiveAction('doublePress') ?? this.getActiveAction('triplePress'));
  }

  getBinding(gesture: Gesture): ButtonBinding | undefined {
    return this.bindings.get(gesture);
  }

  /** Returns the action that `gesture` runs with the paired band and its connection mode. */
  getActiveAction(gesture: Gesture): ButtonAction | null {
    const binding = this.getBinding(gesture);
    return binding && this.isBindingActive(binding) ? binding.action : null;
  }

  getGestureCapability(gesture: Gesture): Capability {
    const isPress = PRESS_GESTURES.some((pressGesture) => pressGesture === gesture);
    return this.bandConnection.getCapability(
      isPress && !this.countsPlayKey ? 'button' : 'musicKeys',
    );
  }

  canReceiveGesture(gesture: Gesture): boolean {
    if (this.isRelayMode && !this.settings.get().isRelaySessionEnabled) return false;
    return this.getGestureCapability(gesture).level !== 'unsupported';
  }

  isActionAllowed(type: ActionType): boolean {
    return !(this.isRelayMode && needsDirectConnection(type));
  }

  /** One press of the play/pause key is both `musicPlay` and `singlePress`, and the former wins. */
  isGestureOverridden(gesture: Gesture): boolean {
    return (
      gesture === 'singlePress' && this.countsPlayKey && this.getActiveAction('musicPlay') !== null
    );
  }

  saveBinding(binding: ButtonBinding): void {
    this.bindings.put(binding);
  }

  removeBinding(gesture: Gesture): void {
    this.bindings.remove(gesture);
  }

  private isBindingActive({ gesture, action, isEnabled }: ButtonBinding): boolean {
    return (
      isEnabled &&
      this.canReceiveGesture(gesture) &&
      this.isActionAllowed(action.type) &&
      !this.isGestureOverridden(gesture)
    );
  }
}
