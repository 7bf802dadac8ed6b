import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { readDependencyFiles } from './readDependencyFiles';
import { setUpNativeProject } from './setUpNativeProject';

const project = setUpNativeProject('ios');

/** Removes the whitespace between XML tags, so that a key and its value are adjacent. */
function minifyXml(source) {
  return source.replaceAll(/>\s+</g, '><');
}

function readPlist(fileName) {
  return minifyXml(project.readFile(`Starnook/${fileName}`));
}

function readXcodeProject() {
  return project.readFile('Starnook.xcodeproj/project.pbxproj');
}

function readAsset(assetName) {
  return JSON.parse(project.readFile(`Starnook/Images.xcassets/${assetName}/Contents.json`));
}

describe('capabilities', () => {
  test('there is no usage description', () => {
    expect(readPlist('Info.plist')).not.toContain('UsageDescription');
  });

  test('there is no background mode', () => {
    expect(readPlist('Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('there is no entitlement', () => {
    expect(readPlist('Starnook.entitlements')).not.toContain('<key>');
  });

  test('file sharing does not expose the Documents directory', () => {
    expect(readPlist('Info.plist')).not.toContain('UIFileSharingEnabled');
  });

  test('local networking is allowed for Metro', () => {
    expect(readPlist('Info.plist')).toContain('<key>NSAllowsLocalNetworking</key><true/>');
  });
});

describe('backup', () => {
  test('the launch method excludes Documents/SQLite before it returns', () => {
    const appDelegate = project.readFile('Starnook/AppDelegate.swift');
    const [launchMethod] = appDelegate.match(/didFinishLaunchingWithOptions.*?\breturn\b/s);

    expect(launchMethod).toMatch(
      /\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues/s,
    );
  });

  test('expo-sqlite stores databases in Documents/SQLite', () => {
    const [sqliteModule] = readDependencyFiles('ios', 'ios/SQLiteModule.swift');

    expect(sqliteModule).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });
});

describe('privacy manifest', () => {
  const dependencyManifests = minifyXml(readDependencyFiles('ios', '**/*.xcprivacy').join(''));

  function findApiCategories(source) {
    return new Set(source.match(/NSPrivacyAccessedAPICategory\w+/g));
  }

  test('is a resource of the app target', () => {
    expect(readXcodeProject()).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  test.each([
    ['collected data', '<key>NSPrivacyCollectedDataTypes</key><array/>'],
    ['tracking', '<key>NSPrivacyTracking</key><false/>'],
    ['tracking domain', '<key>NSPrivacyTrackingDomains</key><array/>'],
  ])('declares no %s', (_, expectedEntry) => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toContain(expectedEntry);
  });

  test('declares the same required-reason API categories as the dependencies', () => {
    expect(findApiCategories(readPlist('PrivacyInfo.xcprivacy'))).toEqual(
      findApiCategories(dependencyManifests),
    );
  });

  test.each([
    ['collected data', '<key>NSPrivacyCollectedDataType</key>'],
    ['tracking', '<key>NSPrivacyTracking</key><true/>'],
  ])('no dependency declares %s', (_, forbiddenEntry) => {
    expect(dependencyManifests).not.toContain(forbiddenEntry);
  });
});

describe('identity and appearance', () => {
  function readOrientations(plistKey) {
    const [entry] = readPlist('Info.plist').match(`<key>${plistKey}</key><array>.*?</array>`);
    return entry.match(/(?<=UIInterfaceOrientation)\w+/g);
  }

  function formatHexColor({ red, green, blue }) {
    const bytes = [red, green, blue].map((component) => Math.round(component * 255));
    return `#${Buffer.from(bytes).toString('hex')}`;
  }

  test('the bundle identifier is app.starnook', () => {
    expect(readXcodeProject()).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.starnook"?;/);
  });

  test('the target supports iPhone and iPad', () => {
    expect(readXcodeProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2";');
  });

  test('iPhone supports portrait only', () => {
    expect(readOrientations('UISupportedInterfaceOrientations')).toEqual(['Portrait']);
  });

  test('iPad supports every orientation', () => {
    expect(readOrientations('UISupportedInterfaceOrientations~ipad')).toEqual([
      'Portrait',
      'PortraitUpsideDown',
      'LandscapeLeft',
      'LandscapeRight',
    ]);
  });

  test('the colour scheme follows the system', () => {
    expect(readPlist('Info.plist')).toContain(
      '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    );
  });

  test('the app icon has a 1024 px image', () => {
    expect(readAsset('AppIcon.appiconset').images).toMatchObject([
      { size: '1024x1024', filename: expect.any(String) },
    ]);
  });

  test('the splash background has a light and a dark colour', () => {
    const { colors } = readAsset('SplashScreenBackground.colorset');

    expect(colors.map(({ color }) => formatHexColor(color.components))).toEqual([
      '#a78bfa',
      '#2a1d4e',
    ]);
  });
});

test('each screen can set the status bar’s style', () => {
  expect(readPlist('Info.plist')).toContain(
    '<key>UIViewControllerBasedStatusBarAppearance</key><true/>',
  );
});

describe('languages', () => {
  test('the layout is never mirrored', () => {
    expect(readPlist('Info.plist')).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  });

  test('the phone can offer each language for this app', () => {
    const locales = ['en-GB', 'en-US', 'de', 'es'].map((locale) => `<string>${locale}</string>`);

    expect(readPlist('Info.plist')).toContain(
      `<key>CFBundleLocalizations</key><array>${locales.join('')}</array>`,
    );
  });
});

describe('the App Store upload', () => {
  test('declares that the app uses no non-exempt encryption', () => {
    expect(readPlist('Info.plist')).toContain('<key>ITSAppUsesNonExemptEncryption</key><false/>');
  });

  test('has the version of package.json', () => {
    expect(readPlist('Info.plist')).toContain(
      `<key>CFBundleShortVersionString</key><string>${packageConfig.version}</string>`,
    );
  });

  test('has the buildNumber of app.json', () => {
    expect(readPlist('Info.plist')).toContain(
      `<key>CFBundleVersion</key><string>${appConfig.expo.ios.buildNumber}</string>`,
    );
  });
});
