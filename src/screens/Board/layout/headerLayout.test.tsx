import { createTextMetrics } from '../../../theme/textMetrics';
import { calculateHeaderLayout } from './headerLayout';

test.each([
  ['Mia', 320, 2, { nameVariant: 'headline', maxLineCount: 1, hasAvatar: true }],
  ['Anne-Marie Johnson', 390, 1, { nameVariant: 'headerTitle', maxLineCount: 2, hasAvatar: true }],
  ['Maximilian', 320, 1, { nameVariant: 'control', maxLineCount: 2, hasAvatar: true }],
  ['Anna Johnson', 320, 2, { nameVariant: 'iconLabel', maxLineCount: 2, hasAvatar: true }],
  ['MATTHEW', 390, 1, { nameVariant: 'heading', maxLineCount: 1, hasAvatar: true }],
  ['たなかさくら', 390, 1, { nameVariant: 'headerTitle', maxLineCount: 2, hasAvatar: true }],
  ['W'.repeat(30), 320, 1, { nameVariant: 'iconLabel', maxLineCount: 3, hasAvatar: false }],
])('%s at %i pt and font scale %i has the layout %j', (name, width, fontScale, expectedLayout) => {
  const text = createTextMetrics(fontScale, 'standard');

  expect(calculateHeaderLayout(name, width, text)).toEqual(expectedLayout);
});
