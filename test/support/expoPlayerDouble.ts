import { phone, Platform } from './expoRecorderDouble';

// The playback half of expo-audio 57, with the behaviour of its Swift and Kotlin sources.

/** Like `MediaController.shared`, it lasts as long as the process. */
export const lockScreen = {
  player: null as AudioPlayer | null,
  title: null as string | null,
  /** iOS adds a handler at each activation, and its `removeTarget(self)` removes none. */
  handlerCount: 0,
  pressToggle() {
    for (let index = 0; index < (Platform.OS === 'ios' ? this.handlerCount : 1); index++)
      this.player?.setPlaying(!this.player.playing);
  },
};

/** iOS pauses its players. Android's ExoPlayer is built without `setHandleAudioBecomingNoisy`. */
export function disconnectHeadphones() {
  if (Platform.OS === 'ios') lockScreen.player?.pause();
  else phone.events.emit('onOutputDisconnected');
}

class AudioPlayer {
  uri: string | undefined;
  isLoaded = false;
  playing = false;
  currentTime = 0;
  private isReleased = false;
  private readonly listeners = new Set<(status: object) => void>();

  constructor(
    source: { uri: string },
    private readonly options: { keepAudioSessionActive?: boolean },
  ) {
    this.replace(source);
  }

  /** A URI that contains `corrupt` fails to load. */
  replace({ uri }: { uri?: string }) {
    const wasPlaying = this.playing;
    Object.assign(this, { uri, isLoaded: false, playing: false, currentTime: 0 });
    setTimeout(() => {
      if (!uri || uri !== this.uri) return;
      this.isLoaded = !uri.includes('corrupt');
      this.emitStatus(this.isLoaded ? {} : { error: 'Cannot Open' });
      if (wasPlaying) this.setPlaying(true);
    }, 10);
  }

  play() {
    if (Platform.OS === 'ios' && phone.isInCall) throw new Error('Session activation failed');
    if (!phone.isAudioEnabled) return;
    phone.isSessionActive = true;
    phone.events.once('sessionDeactivated', () => this.setPlaying(false));
    phone.events.once('callStarted', () => {
      if (this.playing) phone.events.once('callEnded', () => this.setPlaying(true));
      this.setPlaying(false);
    });
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
    if (this.options.keepAudioSessionActive || Platform.OS !== 'ios') return;
    setTimeout(() => phone.recorders.forEach((recorder) => recorder.interrupt()), 100);
  }

  /** Without a tolerance, iOS seeks to a nearby position. */
  async seekTo(seconds: number, toleranceMs = Infinity) {
    this.currentTime = toleranceMs === 0 ? seconds : Math.floor(seconds);
    this.emitStatus();
  }

  setPlaybackRate() {}

  setActiveForLockScreen(_isActive: boolean, { title }: { title: string }) {
    Object.assign(lockScreen, { player: this, title });
    if (Platform.OS === 'ios') lockScreen.handlerCount++;
  }

  updateLockScreenMetadata({ title }: { title: string }) {
    if (lockScreen.player === this) lockScreen.title = title;
  }

  clearLockScreenControls() {
    if (lockScreen.player === this) Object.assign(lockScreen, { player: null, title: null });
  }

  addListener(_eventName: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  remove() {}

  release() {
    Object.assign(this, { isReleased: true, playing: false });
  }

  setPlaying(isPlaying: boolean) {
    this.playing = isPlaying && this.isLoaded && !this.isReleased;
    this.emitStatus();
  }

  finishPlayback() {
    this.playing = false;
    this.emitStatus({ didJustFinish: true });
  }

  /** Events cross from the native thread, so they arrive late. */
  private emitStatus(fields = {}) {
    const status = {
      isLoaded: this.isLoaded,
      playing: this.playing,
      currentTime: this.currentTime,
      ...fields,
    };
    setTimeout(() => this.listeners.forEach((listener) => listener(status)), 0);
  }
}

const players: AudioPlayer[] = [];

export const listPlayingUris = () => players.filter(({ playing }) => playing).map(({ uri }) => uri);

export function createAudioPlayer(source: { uri: string }, options: object) {
  players.push(new AudioPlayer(source, options));
  return players.at(-1);
}
