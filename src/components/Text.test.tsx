import { render, screen } from '@testing-library/react-native';

import { FontScaleContext } from '../theme/layout';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Text } from './Text';

test.each([
  ['standard', 44],
  ['lexend', 50],
  ['atkinson', 49.6],
] as const)('display text in the %s font has a line height of %d', async (font, lineHeight) => {
  await render(
    <ThemeProvider font={font}>
      <Text variant="display">Émile</Text>
    </ThemeProvider>,
  );

  expect(screen.getByText('Émile')).toHaveStyle({ fontSize: 40, lineHeight });
});

test('the font scale applies to the size and the line height up to the variant’s limit', async () => {
  await render(
    <FontScaleContext value={3}>
      <Text>Émile</Text>
    </FontScaleContext>,
  );

  expect(screen.getByText('Émile')).toHaveStyle({ fontSize: 32, lineHeight: 48 });
});

test('right-to-left text is aligned like the rest of the interface', async () => {
  await render(<Text>مريم</Text>);

  expect(screen.getByText('مريم')).toHaveStyle({ textAlign: 'left' });
});
