import { clampValue, SECOND_MS } from '@cuemark/domain';

/** Below the noise floor of any working microphone, so that a quiet room is not reported. */
const SILENCE_THRESHOLD_DB = -85;
const INPUT_TIMEOUT_MS = 3.5 * SECOND_MS;
const MAX_EXTRAPOLATION_MS = SECOND_MS;

/** Watches one capture segment for a microphone that delivers silence or no frames. */
export class InputMonitor {
  /** The encoder writes its frames late, so the file's growth says nothing about the microphone. */
  isOutputBuffered = false;
  private silence: { startedAt: number; positionMs: number } | null = null;
  private hasDetectedSignal = false;
  private lastGrowthAt: number;

  constructor(
    readonly startedAt: number,
    private capturedMs: number,
  ) {
    this.lastGrowthAt = startedAt;
  }

  /** Returns the position at which a dropout began when `levelDb` ends one. Android records a call this way. */
  updateLevel(now: number, levelDb: number): number | null {
    if (levelDb <= SILENCE_THRESHOLD_DB) {
      this.silence ??= { startedAt: now, positionMs: this.getPositionMs(now) };
      return null;
    }
    const dropout = this.hasDetectedSignal && this.isSilent(now) ? this.silence : null;
    this.silence = null;
    this.hasDetectedSignal = true;
    return dropout?.positionMs ?? null;
  }

  /** Keeps `updateLevel` from reporting a dropout that the caller already knows of. */
  ignoreDropout(): void {
    this.hasDetectedSignal = false;
  }

  updateDuration(now: number, capturedMs: number): void {
    if (capturedMs <= this.capturedMs) return;
    this.capturedMs = capturedMs;
    this.lastGrowthAt = now;
  }

  /** The captured duration, extrapolated across one polling interval so that the timer runs evenly. */
  getPositionMs(now: number): number {
    return (
      this.capturedMs +
      clampValue(now - this.lastGrowthAt, 0, this.isOutputBuffered ? Infinity : MAX_EXTRAPOLATION_MS)
    );
  }

  hasNoInput(now: number): boolean {
    return this.isSilent(now) || (!this.isOutputBuffered && now - this.lastGrowthAt >= INPUT_TIMEOUT_MS);
  }

  private isSilent(now: number): boolean {
    return this.silence !== null && now - this.silence.startedAt >= INPUT_TIMEOUT_MS;
  }
}
