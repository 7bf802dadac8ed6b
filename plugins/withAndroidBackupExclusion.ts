import {
  AndroidConfig,
  type AndroidManifest,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_ATTRIBUTE = 'android:dataExtractionRules';
const RULES_RESOURCE = '@xml/data_extraction_rules';
const RULES_PATH = 'app/src/main/res/xml/data_extraction_rules.xml';

// Excluding `root` does not exclude the other domains. The database is in `file`.
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** References the rules from `manifest`. Throws if `manifest` already references other rules. */
export function setDataExtractionRules(manifest: AndroidManifest): void {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  const existingResource = attributes[RULES_ATTRIBUTE];
  if (existingResource !== undefined && existingResource !== RULES_RESOURCE) {
    throw new Error(
      `withAndroidBackupExclusion: the template or another plugin set ${RULES_ATTRIBUTE} to ` +
        `"${existingResource}". Expected no value or "${RULES_RESOURCE}".`,
    );
  }
  attributes[RULES_ATTRIBUTE] = RULES_RESOURCE;
}

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    setDataExtractionRules(modConfig.modResults);
    return modConfig;
  });

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, RULES_PATH),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `android.allowBackup: false` alone does not disable device transfer.
 */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesAttribute, withRulesFile]);

export default withAndroidBackupExclusion;
