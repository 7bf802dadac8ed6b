import { isolateRightToLeftText } from './bidi';

test.each(['مريم', 'שרה', 'علی', 'Leo مريم', '𞤀𞤣𞤤𞤢𞤥', 'Mia\u202E'])('isolates %s', (value) => {
  expect(isolateRightToLeftText(value)).toBe(`\u200E\u2068${value}\u2069`);
});

test.each(['', 'Mia', 'Émile', 'さくら', 'रीता', '👨‍👩‍👧‍👦', "O'Neil <b>&", '+1'])(
  'leaves "%s" unchanged',
  (value) => {
    expect(isolateRightToLeftText(value)).toBe(value);
  },
);
