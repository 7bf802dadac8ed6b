import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpoCommand } from './runExpoCommand';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

interface NativeProject {
  /** Reads `relativePath` from the generated `android/` or `ios/` directory. */
  readFile: (relativePath: string) => string;
}

/** Registers Jest hooks that run `expo prebuild` in a temporary directory and then delete it. */
export function setUpNativeProject(platform: 'android' | 'ios'): NativeProject {
  let projectDirectory: string;

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'starnook-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpoCommand('cli', ['prebuild', '--no-install', '--platform', platform], projectDirectory);
  });

  afterAll(() => {
    rmSync(projectDirectory, { recursive: true });
  });

  return {
    readFile: (relativePath) =>
      readFileSync(path.join(projectDirectory, platform, relativePath), 'utf8'),
  };
}
