import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

/** Runs `expo/bin/<binaryName>` offline and returns its stdout. Throws on a non-zero exit code. */
export function runExpoCommand(
  binaryName: 'autolinking' | 'cli',
  args: string[],
  workingDirectory: string,
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${binaryName}`), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
