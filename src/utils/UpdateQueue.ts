type Listener = () => void;

/** Calls listeners at once, or while deferring, once each after `delayMs`. */
export class UpdateQueue {
  private readonly listeners = new Set<Listener>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isDeferring = false;

  constructor(private readonly delayMs: number) {}

  notifyListener(listener: Listener): void {
    if (!this.isDeferring) return listener();
    this.listeners.add(listener);
    this.timer ??= setTimeout(() => this.flushListeners(), this.delayMs);
  }

  removeListener(listener: Listener): void {
    this.listeners.delete(listener);
    if (this.listeners.size === 0) this.clearTimer();
  }

  setDeferring(isDeferring: boolean): void {
    this.isDeferring = isDeferring;
    if (!isDeferring) this.flushListeners();
  }

  private flushListeners(): void {
    this.clearTimer();
    for (const listener of this.listeners) {
      this.listeners.delete(listener);
      listener();
    }
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
