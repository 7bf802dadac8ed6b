import { addConfigChanges } from './withAndroidConfigChanges';

test('keeps the values of the template', () => {
  expect(addConfigChanges('keyboard|uiMode')).toBe(
    'keyboard|uiMode|fontScale|fontWeightAdjustment',
  );
});

test('is idempotent', () => {
  const configChanges = addConfigChanges('keyboard');

  expect(addConfigChanges(configChanges)).toBe(configChanges);
});
