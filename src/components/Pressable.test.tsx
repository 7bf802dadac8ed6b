import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Pressable } from './Pressable';

async function renderDisclosure(isExpanded: boolean | undefined) {
  const onPress = jest.fn();
  const onAccessibilityAction = jest.fn();
  await render(
    <Pressable
      label="Options"
      aria-expanded={isExpanded}
      accessibilityActions={[{ name: 'delete' }]}
      onAccessibilityAction={onAccessibilityAction}
      onPress={onPress}
    />,
  );
  return { button: screen.getByRole('button'), onPress, onAccessibilityAction };
}

test('a control without aria-expanded has only its own actions', async () => {
  const { button } = await renderDisclosure(undefined);

  expect(button).toHaveProp('accessibilityActions', [{ name: 'delete' }]);
});

test('an expandable control passes its own actions to onAccessibilityAction', async () => {
  const { button, onPress, onAccessibilityAction } = await renderDisclosure(false);

  await userEvent.accessibilityAction(button, 'delete');

  expect(onAccessibilityAction).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([
    ['expand', false],
    ['collapse', true],
  ])('TalkBack’s %s action presses the control', async (actionName, isExpanded) => {
    const { button, onPress } = await renderDisclosure(isExpanded);

    await userEvent.accessibilityAction(button, actionName);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
}
