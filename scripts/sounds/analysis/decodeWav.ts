import assert from 'node:assert/strict';

import type { Signal } from './signal';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_768;

/** Decodes `file`. Throws unless it is mono 16-bit PCM with the canonical 44-byte header. */
export function decodeWav(file: Buffer): Signal {
  const dataByteCount = file.length - HEADER_BYTE_COUNT;
  assert.equal(file.toString('ascii', 0, 4), 'RIFF', 'Expected "RIFF" at offset 0.');
  assert.equal(file.toString('ascii', 8, 16), 'WAVEfmt ', 'Expected "WAVEfmt " at offset 8.');
  assert.equal(file.readUInt16LE(20), 1, 'Expected format tag 1 (PCM).');
  assert.equal(file.readUInt16LE(22), 1, 'Expected 1 channel.');
  assert.equal(file.readUInt16LE(34), 16, 'Expected 16 bits per sample.');
  assert.equal(file.toString('ascii', 36, 40), 'data', 'Expected "data" at offset 36.');
  assert.equal(file.readUInt32LE(40), dataByteCount, `Expected data size ${dataByteCount}.`);

  const samples = Array.from(
    { length: dataByteCount / BYTES_PER_SAMPLE },
    (_, index) => file.readInt16LE(HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE) / FULL_SCALE,
  );
  return { samples, sampleRate: file.readUInt32LE(24) };
}
