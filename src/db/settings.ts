import type { Settings } from '../domain/settings';
import { type Database, getRequiredRow } from './database';

type SettingsRow = Omit<Settings, 'reduceMotion'> & { reduceMotion: number };

const COLUMNS = 'starVolume, setbackVolume, celebrationVolume, theme, palette, font, reduceMotion';

export async function getSettings(database: Database): Promise<Settings> {
  const row = await getRequiredRow<SettingsRow>(database, `SELECT ${COLUMNS} FROM Settings`);
  return { ...row, reduceMotion: row.reduceMotion === 1 };
}

/** Applies `changes` to the Settings row and returns the result. */
export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = { ...(await getSettings(database)), ...changes };
  await database.runAsync(`UPDATE Settings SET (${COLUMNS}) = (?, ?, ?, ?, ?, ?, ?)`, [
    settings.starVolume,
    settings.setbackVolume,
    settings.celebrationVolume,
    settings.theme,
    settings.palette,
    settings.font,
    Number(settings.reduceMotion),
  ]);
  return settings;
}
