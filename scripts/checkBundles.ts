/**
 * Fails if an exported phone bundle in dist/ is too large, or has a project module from outside the
 * app's source.
 */
import { globSync, readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_200_000;

// Metro prefixes its virtual modules with a NUL character.
const PRODUCTION_PREFIXES = ['\0', '/app.json', '/assets/', '/index.ts', '/node_modules/', '/src/'];

function findBundlePath(platform: string): string {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  if (bundlePath === undefined) throw new Error(`dist/ has no Hermes bundle for ${platform}`);
  return bundlePath;
}

for (const platform of PLATFORMS) {
  const bundlePath = findBundlePath(platform);
  const modulePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const unexpectedPaths = modulePaths.filter(
    (modulePath) => !PRODUCTION_PREFIXES.some((prefix) => modulePath.startsWith(prefix)),
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle has non-production modules: ${unexpectedPaths.join(', ')}`,
    );
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes, ${modulePaths.length} production modules`);
}
