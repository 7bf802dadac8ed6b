import { createTextMetrics } from '../../../theme/textMetrics';
import { getNameLayout } from './nameLayout';

test.each([
  ['Maximilian', 88, 1, 'control', false],
  ['Maximilian', 73, 1, 'iconLabel', false],
  ['Maximilian', 88, 1.15, 'iconLabel', false],
  ['Christopher', 85, 1, 'iconLabel', false],
  ['Mohammed', 80, 1, 'iconLabel', false],
  ['MOHAMMED', 73, 1, 'iconLabel', true],
  ['Amara Okafor-Williams', 88, 1, 'iconLabel', false],
  ['Anne-Marie Featherstonehaugh', 88, 1, 'iconLabel', true],
  ['さくらさくらさくら', 88, 1, 'iconLabel', true],
])(
  '%s in %i pt at font scale %d has the variant %s, and isStacked is %s',
  (name, width, fontScale, variant, isStacked) => {
    const text = createTextMetrics(fontScale, 'standard');

    expect(getNameLayout(name, { width, text, variants: ['control', 'iconLabel'] })).toEqual({
      variant,
      isStacked,
    });
  },
);
