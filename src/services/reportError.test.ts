import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { reportError } from './reportError';

function reportTestError(error) {
  const services = new FakeServices(new FakeClock(DEFAULT_TIME));
  const reason = reportError(services, 'saveNote', error);
  return { reason, message: services.loggedErrors.join() };
}

test.each([
  ['database or disk is full', 'storage'],
  ['disk I/O error', 'storage'],
  ['unable to open database file', 'storage'],
  ['Could not open database starnook.db.', 'storage'],
  ['database disk image is malformed', 'damage'],
  ['file is not a database', 'damage'],
  ['malformed database schema (Entry)', 'damage'],
  ['no such column: localDay', 'damage'],
  ['database is locked', 'unknown'],
  ['FOREIGN KEY constraint failed', 'unknown'],
  ['undefined is not a function', 'unknown'],
])('classifies "%s" as %s', (message, expectedReason) => {
  expect(reportTestError(new Error(message)).reason).toBe(expectedReason);
});

test('logs the operation, the error and where it was thrown', () => {
  expect(reportTestError(new TypeError('undefined is not a function')).message).toMatch(
    /^saveNote failed: TypeError: undefined is not a function\n.*reportError\.test\.ts/,
  );
});

test.each([
  "Cannot create property 'id' on string 'Mia O'Neil'",
  'Unexpected token, "Shouted\nat Mia" is not valid JSON',
])('omits the value that is quoted in: %s', (message) => {
  expect(reportTestError(new Error(message)).message).not.toMatch(/Mia|Neil|Shouted/);
});
