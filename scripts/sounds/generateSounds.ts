import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CUES } from './cues';
import { encodeWav } from './encodeWav';
import { synthesizeCue } from './synthesizeCue';

const SAMPLE_RATE = 44_100;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [cueName, cue] of Object.entries(CUES)) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${cueName}.wav`);
  writeFileSync(outputPath, encodeWav(synthesizeCue(cue, SAMPLE_RATE), SAMPLE_RATE));
  console.log(`Wrote ${outputPath}`);
}
