import type { HostInstance } from 'react-native';

import type { DatabaseStorage } from '../db/database';
import type { Cue, ThemeChoice } from '../domain/settings';
import type { Clock } from './clock';

/** The subset of expo-audio's `AudioPlayer` that the app uses. */
export interface AudioPlayer {
  /** From 0 to 1. */
  volume: number;
  play(): void;
  pause(): void;
  seekTo(seconds: number, toleranceBeforeMs: number, toleranceAfterMs: number): Promise<void>;
}

export interface AudioMode {
  playsInSilentMode: boolean;
  interruptionMode: 'mixWithOthers';
}

/** The app's native calls. An implementation contains no policy, so that tests run all of it. */
export interface Services extends DatabaseStorage {
  /** The value of `Platform.OS`. */
  platform: string;
  clock: Clock;
  createId(): string;
  /** Writes `message` to the local console. */
  logError(message: string): void;
  setAudioMode(mode: AudioMode): Promise<void>;
  createAudioPlayer(cue: Cue): AudioPlayer;
  playHaptic(): Promise<void>;
  setColorScheme(theme: ThemeChoice): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Moves the screen reader's focus to `element`. */
  setAccessibilityFocus(element: HostInstance): void;
}
