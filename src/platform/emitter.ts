export type Unsubscribe = () => void;

export interface Subscribable<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export class Emitter<Event = void> implements Subscribable<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Calls the listeners synchronously. One that subscribes during the call misses this event. */
  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}
