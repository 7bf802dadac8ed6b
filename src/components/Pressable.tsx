import { type ReactNode, useRef } from 'react';
import {
  type HostInstance,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { acceptTap, recordPress } from './pressHistory';

const PRESSED_OFFSET = 2;

export interface PressableProps extends Omit<
  NativePressableProps,
  'onPress' | 'onPressIn' | 'style'
> {
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
  /** A raised control has a shadow and moves into it when pressed. Any other control dims. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, the minimum target size and a pressed state. */
export function Pressable({
  label,
  onPress,
  onAccessibilityAction,
  isRaised = false,
  style,
  ...props
}: PressableProps): ReactNode {
  const styles = useStyles();
  const ref = useRef<HostInstance>(null);
  const pressedStyle = isRaised ? styles.lowered : styles.dimmed;

  return (
    <NativePressable
      ref={ref}
      role="button"
      aria-label={label}
      // The system's click would play over the cue, and for a person whose feedback is muted.
      android_disableSound
      // A long press never reaches onPress, and a screen reader's press skips onPressIn.
      onPressIn={() => recordPress(ref)}
      onPress={(event) => {
        recordPress(ref);
        if (acceptTap(ref, event)) onPress();
      }}
      onAccessibilityAction={(event) => {
        recordPress(ref);
        onAccessibilityAction?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        isRaised && styles.raised,
        style,
        pressed && pressedStyle,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ boxShadow, colorScheme }) => ({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  raised: { boxShadow },
  lowered: {
    boxShadow: [],
    transform: [
      { translateX: colorScheme === 'light' ? PRESSED_OFFSET : 0 },
      { translateY: PRESSED_OFFSET },
    ],
  },
  dimmed: { opacity: 0.6 },
}));
