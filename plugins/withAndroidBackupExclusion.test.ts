import { setDataExtractionRules } from './withAndroidBackupExclusion';

function createManifest(rulesResource) {
  const attributes = {
    'android:name': '.MainApplication',
    'android:dataExtractionRules': rulesResource,
  };
  return { manifest: { application: [{ $: attributes }] } };
}

test('is idempotent', () => {
  const manifest = createManifest(undefined);

  setDataExtractionRules(manifest);
  setDataExtractionRules(manifest);

  expect(manifest).toEqual(createManifest('@xml/data_extraction_rules'));
});

test('throws when the template references other rules', () => {
  expect(() => setDataExtractionRules(createManifest('@xml/other_rules'))).toThrow(
    'set android:dataExtractionRules to "@xml/other_rules"',
  );
});

test('throws when the template has no application element', () => {
  expect(() => setDataExtractionRules({ manifest: {} })).toThrow('MainApplication');
});
