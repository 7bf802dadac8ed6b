import { addBackupExclusion } from './withIosBackupExclusion';

const SWIFT_LAUNCH_RETURN =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

test('inserts the exclusion before the launch method returns', () => {
  expect(addBackupExclusion(SWIFT_LAUNCH_RETURN)).toMatch(
    /isExcludedFromBackup = true.*return super\.application/s,
  );
});

test('is idempotent', () => {
  const modifiedSource = addBackupExclusion(SWIFT_LAUNCH_RETURN);

  expect(addBackupExclusion(modifiedSource)).toBe(modifiedSource);
});

test.each([
  'return true',
  'return super.application(app, open: url, options: options)',
  'return [super application:application didFinishLaunchingWithOptions:launchOptions];',
])('throws when the only return statement of the template is `%s`', (source) => {
  expect(() => addBackupExclusion(source)).toThrow('no line of the AppDelegate matches');
});
