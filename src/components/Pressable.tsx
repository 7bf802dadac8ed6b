import { type ReactNode, useRef } from 'react';
import {
  type AccessibilityActionInfo,
  type HostInstance,
  Platform,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { acceptTap } from './doubleTapFilter';
import { recordPress } from './lastPressedControl';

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

/**
 * TalkBack offers Expand or Collapse for `aria-expanded`, but sends only a declared action.
 * VoiceOver would list the action as a custom one, beside the double tap that does the same.
 */
function getExpansionAction(isExpanded: boolean | undefined): AccessibilityActionInfo | null {
  if (isExpanded === undefined || Platform.OS !== 'android') return null;
  return { name: isExpanded ? 'collapse' : 'expand' };
}

/** The base of every control: a required label, the minimum target size and a pressed state. */
export function Pressable({
  label,
  onPress,
  accessibilityActions,
  onAccessibilityAction,
  isRaised = false,
  style,
  ...props
}: PressableProps): ReactNode {
  const styles = useStyles();
  const ref = useRef<HostInstance>(null);
  const pressedStyle = isRaised ? styles.lowered : styles.dimmed;
  const expansionAction = getExpansionAction(props['aria-expanded']);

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
      accessibilityActions={
        expansionAction ? [expansionAction, ...(accessibilityActions ?? [])] : accessibilityActions
      }
      onAccessibilityAction={(event) => {
        recordPress(ref);
        if (event.nativeEvent.actionName === expansionAction?.name) onPress();
        else onAccessibilityAction?.(event);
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
