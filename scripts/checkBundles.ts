/** Fails if an exported phone bundle in dist/ has a project module from outside the app's source. */
import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];

// Metro prefixes its virtual modules with a NUL character.
const PRODUCTION_PREFIXES = ['\0', '/app.json', '/assets/', '/index.ts', '/node_modules/', '/src/'];

function readModulePaths(platform: string): string[] {
  const [sourceMapPath] = globSync(`dist/_expo/static/js/${platform}/*.hbc.map`);
  if (sourceMapPath === undefined)
    throw new Error(`dist/ has no Hermes source map for ${platform}`);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

for (const platform of PLATFORMS) {
  const modulePaths = readModulePaths(platform);
  const unexpectedPaths = modulePaths.filter(
    (modulePath) => !PRODUCTION_PREFIXES.some((prefix) => modulePath.startsWith(prefix)),
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle has non-production modules: ${unexpectedPaths.join(', ')}`,
    );
  }
  console.log(`${platform}: ${modulePaths.length} modules, all from production directories`);
}
