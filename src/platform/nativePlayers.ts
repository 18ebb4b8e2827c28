import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

// Without keepAudioSessionActive, pausing deactivates the iOS session that a recording is using.
const PLAYER_OPTIONS = { updateInterval: 200, keepAudioSessionActive: true };
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };
const ARTIST = 'Cuemark';

/**
 * On iOS each `setActiveForLockScreen` adds command handlers that are never removed, and a second set makes
 * one press both pause and play. So one player is activated once, and each track replaces its source.
 */
let sharedPlayer: AudioPlayer | undefined;
const activatedPlayers = new WeakSet<AudioPlayer>();

export function acquirePlayer(uri: string): AudioPlayer {
  sharedPlayer?.replace({ uri });
  const player = sharedPlayer ?? createAudioPlayer({ uri }, PLAYER_OPTIONS);
  if (Platform.OS === 'ios') sharedPlayer = player;
  return player;
}

export function showOnLockScreen(player: AudioPlayer, title: string): void {
  const metadata = { title, artist: ARTIST };
  if (activatedPlayers.has(player)) player.updateLockScreenMetadata(metadata);
  else player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
  activatedPlayers.add(player);
}

export function releasePlayer(player: AudioPlayer): void {
  if (player === sharedPlayer) {
    player.pause();
    // A source without a URI unloads the file; the native function rejects null.
    player.replace({});
    player.updateLockScreenMetadata({ title: '', artist: ARTIST });
    return;
  }
  player.clearLockScreenControls();
  // `remove` only unregisters the player; `release` frees its decoder.
  player.remove();
  player.release();
}
