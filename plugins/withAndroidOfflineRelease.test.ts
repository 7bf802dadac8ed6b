import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeReleaseManifest } from './withAndroidOfflineRelease';

let manifestPath;

beforeEach(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'starnook-manifest-'));
  manifestPath = path.join(directory, 'AndroidManifest.xml');
});

afterEach(() => {
  rmSync(path.dirname(manifestPath), { recursive: true });
});

test('is idempotent', () => {
  writeReleaseManifest(manifestPath);
  const firstContents = readFileSync(manifestPath, 'utf8');

  writeReleaseManifest(manifestPath);

  expect(readFileSync(manifestPath, 'utf8')).toBe(firstContents);
});

test('throws when the template has its own release manifest', () => {
  writeFileSync(manifestPath, '<manifest />');

  expect(() => writeReleaseManifest(manifestPath)).toThrow(
    `the template or another plugin created ${manifestPath}`,
  );
});
