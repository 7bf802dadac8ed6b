import { type AndroidManifest, XML } from 'expo/config-plugins';

/**
 * Returns the permissions that remain after Gradle merges `manifestSources`, given in ascending
 * priority. `tools:node="remove"` removes a permission from manifests of lower priority only.
 */
export async function mergePermissions(manifestSources: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const source of manifestSources) {
    const { manifest } = (await XML.parseXMLAsync(source)) as AndroidManifest;
    const elements = [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ];
    for (const { $: attributes } of elements) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions];
}
