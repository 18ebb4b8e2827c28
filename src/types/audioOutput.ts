export type AudioTrackEvent =
  | { kind: 'progress'; positionMs: number; isPlaying: boolean }
  | { kind: 'ended' }
  | { kind: 'output_disconnected' }
  | { kind: 'failed'; error: Error };

/** A loaded audio file. It owns the lock-screen controls until it is released. */
export interface AudioTrack {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  /** No event follows. */
  release(): void;
}

export interface AudioOutput {
  /**
   * Releases the previous track. Rejects when the device cannot decode the file.
   * `onEvent` also reports what the system does: lock-screen commands, calls and unplugged headphones.
   */
  loadTrack(
    source: { uri: string; title: string },
    onEvent: (event: AudioTrackEvent) => void,
  ): Promise<AudioTrack>;
}
