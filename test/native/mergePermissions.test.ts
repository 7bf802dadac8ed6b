import { mergePermissions } from './mergePermissions';

const DECLARATION = '<manifest><uses-permission android:name="CAMERA" /></manifest>';
const REMOVAL =
  '<manifest><uses-permission android:name="CAMERA" tools:node="remove" /></manifest>';

test('a removal overrides a declaration of lower priority', async () => {
  expect(await mergePermissions([DECLARATION, REMOVAL])).toEqual([]);
});

test('a declaration overrides a removal of lower priority', async () => {
  expect(await mergePermissions([REMOVAL, DECLARATION])).toEqual(['CAMERA']);
});

test('uses-permission-sdk-23 counts as a declaration', async () => {
  const source = '<manifest><uses-permission-sdk-23 android:name="CAMERA" /></manifest>';

  expect(await mergePermissions([source])).toEqual(['CAMERA']);
});
