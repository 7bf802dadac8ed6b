import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSubmit } from '../../hooks/useSubmit';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorMessage } from '../ErrorMessage';
import { Text } from '../Text';
import { OverlayTitle } from './OverlayTitle';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmTitle: string;
  confirmVariant?: 'destructive' | 'primary';
  isConfirmDisabled?: boolean;
  cancelTitle?: string;
  /** Shown if `onConfirm` rejects. Defaults to a message that nothing was saved. */
  failureMessage?: string;
  onConfirm: () => Promise<void> | void;
  onCancel: () => void;
}

/** A question in the middle of an `Overlay`. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  confirmVariant = 'destructive',
  isConfirmDisabled = false,
  cancelTitle,
  failureMessage,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { submit, isPending, hasFailed } = useSubmit();
  const paddingHorizontal = useLayout().isNarrow ? SPACING.md : SPACING.xl;

  return (
    <View style={[styles.container, { marginBottom: insets.bottom, paddingHorizontal }]}>
      <Card style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingHorizontal }]}
        >
          <OverlayTitle title={title} />
          <Text>{message}</Text>
          {children}
          {hasFailed && <ErrorMessage message={failureMessage ?? t('errors.notSaved')} />}
          <Button
            title={confirmTitle}
            variant={confirmVariant}
            disabled={isConfirmDisabled}
            isBusy={isPending}
            onPress={() => submit(onConfirm)}
          />
          <Button
            title={cancelTitle ?? t('common.cancel')}
            variant="secondary"
            disabled={isPending}
            onPress={onCancel}
          />
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    pointerEvents: 'box-none',
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420 },
  content: { gap: SPACING.lg, paddingVertical: SPACING.xl },
});
