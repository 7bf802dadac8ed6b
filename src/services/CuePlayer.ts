import { type Cue, CUES, MAX_VOLUME } from '../domain/settings';
import { runBestEffort } from './runBestEffort';
import type { AudioMode, AudioPlayer, Services } from './services';

/** Respects the silent switch and leaves other audio, such as a speech app, playing. */
const AUDIO_MODE: AudioMode = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

/** Plays one cue at a time. No method throws or makes its caller wait. */
export class CuePlayer {
  private readonly players = new Map<Cue, AudioPlayer>();
  /** The player that has played since it was last paused. */
  private activePlayer: AudioPlayer | null = null;
  private audioModeRequest: Promise<void> | null = null;
  private latestRequestId = 0;

  constructor(private readonly services: Services) {}

  /** Sets the audio mode and loads the cues, so that the first tap has no loading delay. */
  preloadCues(): void {
    void runBestEffort(() => this.ensureAudioMode());
    for (const cue of CUES) void runBestEffort(() => void this.getPlayer(cue));
  }

  /** Stops the current cue and plays `cue`. A `volume` of 0 leaves the current cue playing. */
  playCue(cue: Cue, volume: number): void {
    if (volume === 0) return;
    const requestId = ++this.latestRequestId;

    void runBestEffort(async () => {
      // On Android, seeking a finished player that is not paused can bypass silent mode.
      this.pauseActivePlayer();
      const player = this.getPlayer(cue);
      player.volume = volume / MAX_VOLUME;
      await Promise.all([player.seekTo(0, 0, 0), this.ensureAudioMode()]);
      if (requestId !== this.latestRequestId) return;
      this.activePlayer = player;
      player.play();
    });
  }

  /** Also sets the volume to 0, because expo-audio resumes an interrupted cue on foreground. */
  stopCues(): void {
    this.latestRequestId += 1;
    void runBestEffort(() => {
      if (this.activePlayer) this.activePlayer.volume = 0;
      this.pauseActivePlayer();
    });
  }

  /** Leaves the other players alone, because on Android each `pause` waits for the main thread. */
  private pauseActivePlayer(): void {
    const player = this.activePlayer;
    this.activePlayer = null;
    player?.pause();
  }

  private getPlayer(cue: Cue): AudioPlayer {
    const player = this.players.get(cue) ?? this.services.createAudioPlayer(cue);
    this.players.set(cue, player);
    return player;
  }

  private ensureAudioMode(): Promise<void> {
    this.audioModeRequest ??= this.services.setAudioMode(AUDIO_MODE).catch((error: unknown) => {
      // Android stores the mode and then may reject, because MODIFY_AUDIO_SETTINGS is blocked.
      if (this.services.platform === 'android') return;
      // Playing without the mode would interrupt other audio. The next cue tries again.
      this.audioModeRequest = null;
      throw error;
    });
    return this.audioModeRequest;
  }
}
