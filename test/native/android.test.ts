import { XML } from 'expo/config-plugins';

import appConfig from '../../app.json';
import { mergePermissions } from './mergePermissions';
import { readDependencyFiles } from './readDependencyFiles';
import { setUpNativeProject } from './setUpNativeProject';

// Gradle downloads ExoPlayer for expo-audio, so its manifest is not in node_modules.
const EXOPLAYER_MANIFEST = `
  <manifest>
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
    <uses-permission android:name="android.permission.WAKE_LOCK" />
  </manifest>`;

const project = setUpNativeProject('android');

function readManifest(sourceSet) {
  return project.readFile(`app/src/${sourceSet}/AndroidManifest.xml`);
}

function readResource(relativePath) {
  return project.readFile(`app/src/main/res/${relativePath}`);
}

describe('permissions', () => {
  const dependencyManifests = readDependencyFiles('android', '**/AndroidManifest*.xml');

  function getBuildPermissions(buildType) {
    return mergePermissions([
      EXOPLAYER_MANIFEST,
      ...dependencyManifests,
      readManifest('main'),
      readManifest(buildType),
    ]);
  }

  test('the dependency scan finds VIBRATE, which expo-haptics declares', async () => {
    expect(await mergePermissions(dependencyManifests)).toContain('android.permission.VIBRATE');
  });

  test('the release build has none', async () => {
    expect(await getBuildPermissions('release')).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])(
    'the %s build has INTERNET for Metro',
    async (buildType) => {
      expect(await getBuildPermissions(buildType)).toContain('android.permission.INTERNET');
    },
  );
});

describe('backup', () => {
  test('allowBackup is false', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  test('the manifest references the data extraction rules', () => {
    expect(readManifest('main')).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', async (section) => {
    const document = await XML.parseXMLAsync(readResource('xml/data_extraction_rules.xml'));
    const expectedExclusions = [
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
      'device_root',
      'device_file',
      'device_database',
      'device_sharedpref',
    ].map((domain) => ({ $: { domain, path: '.' } }));

    expect(document['data-extraction-rules'][section]).toEqual([{ exclude: expectedExclusions }]);
  });
});

describe('identity and appearance', () => {
  test('the application ID is app.starnook', () => {
    expect(project.readFile('app/build.gradle')).toContain("applicationId 'app.starnook'");
  });

  test('the orientation is not locked', () => {
    expect(readManifest('main')).not.toContain('android:screenOrientation');
  });

  test('the colour scheme follows the system', () => {
    expect(readResource('values/strings.xml')).toMatch(/user_interface_style"[^>]*>automatic</);
  });

  test.each(['background', 'foreground', 'monochrome'])(
    'the adaptive icon has a %s layer',
    (layer) => {
      expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(`<${layer} `);
    },
  );

  test.each([
    ['values', '#a78bfa'],
    ['values-night', '#2a1d4e'],
  ])('the splash background in %s is %s', (directory, expectedColor) => {
    expect(readResource(`${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${expectedColor}</color>`,
    );
  });
});

describe('languages', () => {
  test('the layout is never mirrored', () => {
    expect(readManifest('main')).toContain('android:supportsRtl="false"');
  });

  test('the phone can offer each language for this app', () => {
    const locales = readResource('xml/locales_config.xml').matchAll(/android:name="(.+?)"/g);

    expect(readManifest('main')).toContain('android:localeConfig="@xml/locales_config"');
    expect([...locales].map(([, locale]) => locale)).toEqual(['en-GB', 'en-US', 'de', 'es']);
  });
});

test.each(['fontScale', 'fontWeightAdjustment', 'locale', 'uiMode'])(
  'a change of %s does not re-create the activity',
  (configChange) => {
    const [, configChanges] = readManifest('main').match(/android:configChanges="(.+?)"/);

    expect(configChanges.split('|')).toContain(configChange);
  },
);

test('the versionCode is that of app.json', () => {
  expect(project.readFile('app/build.gradle')).toContain(
    `versionCode ${appConfig.expo.android.versionCode}\n`,
  );
});
