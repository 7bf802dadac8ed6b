import type { ViewProps } from 'react-native';

interface Adjustable {
  label: string;
  value: number;
  maxValue: number;
  valueText?: string;
  onStep: (direction: -1 | 1) => void;
}

/** Returns the props that let a screen reader adjust a control that is otherwise gesture-driven. */
export function createAdjustableProps({
  label,
  value,
  maxValue,
  valueText,
  onStep,
}: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    // Without a handler, a VoiceOver double tap becomes a touch at the centre of the control.
    onAccessibilityTap: () => undefined,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
