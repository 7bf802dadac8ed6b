import { randomUUID } from 'node:crypto';
import type { HostInstance } from 'react-native';

import type { Database, DatabaseStorage, DatabaseTask } from '../../src/db/database';
import type { Cue, ThemeChoice } from '../../src/domain/settings';
import type { AudioMode, AudioPlayer, Services } from '../../src/services/services';
import { FakeAudio } from './FakeAudio';
import type { FakeClock } from './FakeClock';
import { interceptDatabase, type SqlInterceptor } from './interceptDatabase';
import { createInMemoryStorage } from './nodeDatabase';

/** `Services` for Node: real SQLite, and fakes that record every other native call. */
export class FakeServices implements Services {
  platform = 'ios';
  readonly audio = new FakeAudio();
  readonly focusedElements: HostInstance[] = [];
  readonly loggedErrors: string[] = [];
  /** The open connections. Their statements bypass `interceptSql`. */
  readonly connections = new Set<Database>();
  hapticCount = 0;
  colorScheme: ThemeChoice = 'system';
  isKeepAwakeEnabled = false;
  /** May be replaced at any time; open connections use the new value. */
  interceptSql: SqlInterceptor = () => undefined;

  constructor(
    readonly clock: FakeClock,
    private readonly storage: DatabaseStorage = createInMemoryStorage(),
  ) {}

  createId(): string {
    return randomUUID();
  }

  logError(message: string): void {
    this.loggedErrors.push(message);
  }

  async openDatabase(): Promise<Database> {
    const connection = await this.storage.openDatabase();
    this.connections.add(connection);
    return {
      ...interceptDatabase(connection, (sql) => this.interceptSql(sql)),
      closeAsync: () => {
        this.connections.delete(connection);
        return connection.closeAsync();
      },
    };
  }

  /** Releases the app's exclusive lock on the file, as the end of its process does. */
  async closeConnections(): Promise<void> {
    for (const connection of this.connections) await connection.closeAsync();
    this.connections.clear();
  }

  deleteDatabase(): Promise<void> {
    return this.storage.deleteDatabase();
  }

  replaceDatabase<Result>(build: DatabaseTask<Result>): Promise<Result> {
    return this.storage.replaceDatabase(build);
  }

  setAudioMode(mode: AudioMode): Promise<void> {
    return this.audio.setAudioMode(mode);
  }

  createAudioPlayer(cue: Cue): AudioPlayer {
    return this.audio.createPlayer(cue);
  }

  async playHaptic(): Promise<void> {
    this.hapticCount += 1;
  }

  setColorScheme(theme: ThemeChoice): void {
    this.colorScheme = theme;
  }

  async setKeepAwake(isEnabled: boolean): Promise<void> {
    this.isKeepAwakeEnabled = isEnabled;
  }

  setAccessibilityFocus(element: HostInstance): void {
    this.focusedElements.push(element);
  }
}
