import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpoCommand } from './runExpoCommand';

// Nested packages, and Gradle source sets that a release build does not include.
const EXCLUDED_PATTERNS = [
  '**/node_modules/**',
  '**/src/{androidTest,debug,debugOptimized,test}/**',
];

/** Returns the directories of React Native and of each package that is linked for `platform`. */
function findLinkedDirectories(platform: 'android' | 'ios'): string[] {
  const queryAutolinking = (command: string) =>
    JSON.parse(
      runExpoCommand('autolinking', [command, '--platform', platform, '--json'], REPOSITORY_ROOT),
    );
  const expoModules = queryAutolinking('search');
  const { reactNativePath, dependencies } = queryAutolinking('react-native-config');

  return [
    reactNativePath,
    ...Object.values<{ path: string }>(expoModules).map((expoModule) => expoModule.path),
    ...Object.values<{ root: string }>(dependencies).map((dependency) => dependency.root),
  ];
}

/** Returns the contents of each file that matches `globPattern` in a native dependency. */
export function readDependencyFiles(platform: 'android' | 'ios', globPattern: string): string[] {
  return findLinkedDirectories(platform).flatMap((directory) =>
    globSync(globPattern, { cwd: directory, exclude: EXCLUDED_PATTERNS }).map((relativePath) =>
      readFileSync(path.join(directory, relativePath), 'utf8'),
    ),
  );
}
