import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { OverlayScrollView } from './OverlayScrollView';

const INPUT_TOP = 400;
const INPUT_HEIGHT = 52;

/** Renders the view with a focused input. The preset's views have no layout of their own. */
async function renderWithFocusedInput() {
  jest.mocked(ScrollView.prototype.getInnerViewRef).mockReturnValue({});
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await render(<OverlayScrollView hasFooter />);
  await fireEvent(screen.root, 'focus', {
    target: { measureLayout: (_view, onSuccess) => onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT) },
  });
  return { scrollTo };
}

async function resizeViewport(height: number) {
  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height } } });
}

test('a viewport that shrinks above the focused input scrolls it into view', async () => {
  const { scrollTo } = await renderWithFocusedInput();

  await resizeViewport(300);

  const [[{ y }]] = scrollTo.mock.calls;
  expect(y).toBeLessThanOrEqual(INPUT_TOP);
  expect(y + 300).toBeGreaterThan(INPUT_TOP + INPUT_HEIGHT);
});

test('a viewport that is shorter than the focused input shows its top', async () => {
  const { scrollTo } = await renderWithFocusedInput();

  await resizeViewport(40);

  expect(scrollTo).toHaveBeenCalledWith({ y: INPUT_TOP, animated: false });
});

test('a focused input that stays in view does not scroll', async () => {
  const { scrollTo } = await renderWithFocusedInput();
  await fireEvent(screen.root, 'scroll', { nativeEvent: { contentOffset: { y: 250 } } });

  await resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('an input that has lost the focus does not scroll', async () => {
  const { scrollTo } = await renderWithFocusedInput();
  await fireEvent(screen.root, 'blur');

  await resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
