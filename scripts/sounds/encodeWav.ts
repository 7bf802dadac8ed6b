const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

function encodeChunk(chunkId: string, body: Buffer): Buffer {
  const header = Buffer.alloc(8);
  header.write(chunkId, 0, 'ascii');
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}

function encodeFormat(sampleRate: number): Buffer {
  const bytesPerFrame = CHANNEL_COUNT * BYTES_PER_SAMPLE;
  const format = Buffer.alloc(16);
  format.writeUInt16LE(PCM_FORMAT_TAG, 0);
  format.writeUInt16LE(CHANNEL_COUNT, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * bytesPerFrame, 8);
  format.writeUInt16LE(bytesPerFrame, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);
  return format;
}

function encodeSamples(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
  });
  return data;
}

/** Returns a mono 16-bit PCM WAV file of `samples`, which range from -1 to 1. */
export function encodeWav(samples: number[], sampleRate: number): Buffer {
  return encodeChunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE', 'ascii'),
      encodeChunk('fmt ', encodeFormat(sampleRate)),
      encodeChunk('data', encodeSamples(samples)),
    ]),
  );
}
