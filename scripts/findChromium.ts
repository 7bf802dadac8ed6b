import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns the absolute path of the first Chromium executable on PATH. Throws if there is none. */
export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.resolve(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));

  if (executablePath === undefined) {
    throw new Error(
      `PATH has no executable named ${EXECUTABLE_NAMES.join(' or ')}. Install Chromium.`,
    );
  }
  return executablePath;
}
