import { createTestServices } from '../../test/support/createTestServices';
import { DEFAULT_SETTINGS, FONT_CHOICES, PALETTE_CHOICES, THEME_CHOICES } from '../domain/settings';
import { getSettings, updateSettings } from './settings';

test.each([
  { starVolume: 0 },
  { setbackVolume: 100 },
  { celebrationVolume: 5 },
  { reduceMotion: true },
  ...THEME_CHOICES.map((theme) => ({ theme })),
  ...PALETTE_CHOICES.map((palette) => ({ palette })),
  ...FONT_CHOICES.map((font) => ({ font })),
])('updateSettings stores %j and keeps the other settings', async (changes) => {
  const { database } = await createTestServices();

  await updateSettings(database, changes);

  expect(await getSettings(database)).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});
