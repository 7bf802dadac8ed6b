import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_RETURN_PATTERN = /return super\.application\(.*didFinishLaunchingWithOptions:/;

// The flag can be set only on an existing directory, and at first launch expo-sqlite has not
// created it yet.
const BACKUP_EXCLUSION_SWIFT = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/** Returns `appDelegateSource` with the exclusion in its launch method. Throws if there is none. */
export function addBackupExclusion(appDelegateSource: string): string {
  if (!LAUNCH_RETURN_PATTERN.test(appDelegateSource)) {
    throw new Error(
      `withIosBackupExclusion: no line of the AppDelegate matches ${LAUNCH_RETURN_PATTERN}. ` +
        'Update LAUNCH_RETURN_PATTERN for the current template.',
    );
  }
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: BACKUP_EXCLUSION_SWIFT,
    anchor: LAUNCH_RETURN_PATTERN,
    offset: 0,
    tag: 'backup-exclusion',
    comment: '//',
  }).contents;
}

/** Excludes `Documents/SQLite`, the directory of expo-sqlite, from backup at each launch. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

export default withIosBackupExclusion;
