import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useLayout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { FadeIn } from './motion/FadeIn';
import { Text } from './Text';
import { TextButton } from './TextButton';

export const TOAST_HEIGHT = 52;
const FADE_IN_DURATION_MS = 120;
/** A longer message uses smaller text, so that it needs few lines beside the action. */
const MAX_SHORT_MESSAGE_LENGTH = 24;
/** With less room, the action moves below the message. */
const MIN_MESSAGE_WIDTH = 80;

interface ToastProps {
  message: string;
  actionTitle: string;
  onAction: () => void;
}

/** Fills its parent, and grows beyond `TOAST_HEIGHT` if the message needs more lines. */
export function Toast({ message, actionTitle, onAction }: ToastProps): ReactNode {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  const isTextSmall = message.length > MAX_SHORT_MESSAGE_LENGTH || (isNarrow && isLargeText);
  return (
    <FadeIn durationMs={FADE_IN_DURATION_MS} style={styles.toast}>
      <Text variant={isTextSmall ? 'iconLabel' : 'control'} color="onToast" style={styles.message}>
        {message}
      </Text>
      <View style={styles.action}>
        <TextButton title={actionTitle} color="onToast" onPress={onAction} />
      </View>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TOAST_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.toast,
  },
  // The action stays within the lowest `TOAST_HEIGHT`, which the parent reserves.
  action: { alignSelf: 'flex-end', justifyContent: 'center', height: TOAST_HEIGHT },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
}));
