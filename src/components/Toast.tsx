import type { ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { FadeIn } from './motion/FadeIn';
import { Text } from './Text';
import { TextButton } from './TextButton';

export const TOAST_HEIGHT = 52;
const FADE_IN_DURATION_MS = 120;
/** Keeps a long name from covering the Board. A screen reader speaks the whole message. */
const MAX_LINE_COUNT = 3;

interface ToastProps {
  message: string;
  actionTitle: string;
  onAction: () => void;
}

export function Toast({ message, actionTitle, onAction }: ToastProps): ReactNode {
  const styles = useStyles();
  return (
    <FadeIn durationMs={FADE_IN_DURATION_MS} style={styles.toast}>
      <Text variant="control" color="onToast" numberOfLines={MAX_LINE_COUNT} style={styles.message}>
        {message}
      </Text>
      <TextButton title={actionTitle} color="onToast" onPress={onAction} />
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOAST_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
}));
