import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** The text-size and bold-text settings. React Native rereads the font scale on resume. */
const CONFIG_CHANGES = ['fontScale', 'fontWeightAdjustment'];

/** Returns the `android:configChanges` value `configChanges` with `CONFIG_CHANGES` added once. */
export function addConfigChanges(configChanges: string | undefined): string {
  return [...new Set([...(configChanges?.split('|') ?? []), ...CONFIG_CHANGES])].join('|');
}

/** Stops Android from re-creating the activity, which would lose the open screen and its draft. */
const withAndroidConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    attributes['android:configChanges'] = addConfigChanges(attributes['android:configChanges']);
    return modConfig;
  });

export default withAndroidConfigChanges;
