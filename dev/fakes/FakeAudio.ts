import type { Cue } from '../../src/domain/settings';
import type { AudioMode, AudioPlayer } from '../../src/services/services';

/** The state of the audio system at one call of `play`. */
interface PlayCall {
  cue: Cue;
  volume: number;
  isAtStart: boolean;
  isOverlapping: boolean;
  audioMode: AudioMode | null;
}

/** A player that keeps playing until it is paused, and leaves position 0 once it plays. */
class FakeAudioPlayer implements AudioPlayer {
  volume = 1;
  isPlaying = false;
  isAtStart = true;
  pauseCount = 0;

  constructor(
    readonly cue: Cue,
    private readonly onPlay: (player: FakeAudioPlayer) => void,
  ) {}

  play(): void {
    this.onPlay(this);
    this.isPlaying = true;
    this.isAtStart = false;
  }

  pause(): void {
    this.isPlaying = false;
    this.pauseCount += 1;
  }

  async seekTo(seconds: number): Promise<void> {
    this.isAtStart = seconds === 0;
  }
}

/** Replaces expo-audio and records every call of `play`. */
export class FakeAudio {
  readonly players: FakeAudioPlayer[] = [];
  readonly playCalls: PlayCall[] = [];
  private audioMode: AudioMode | null = null;

  get playedCues(): Cue[] {
    return this.playCalls.map((call) => call.cue);
  }

  async setAudioMode(audioMode: AudioMode): Promise<void> {
    this.audioMode = audioMode;
  }

  createPlayer(cue: Cue): AudioPlayer {
    const player = new FakeAudioPlayer(cue, ({ volume, isAtStart }) => {
      const isOverlapping = this.players.some(({ isPlaying }) => isPlaying);
      this.playCalls.push({ cue, volume, isAtStart, isOverlapping, audioMode: this.audioMode });
    });
    this.players.push(player);
    return player;
  }
}
