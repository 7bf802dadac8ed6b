import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSubmit } from '../../hooks/useSubmit';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorMessage } from '../ErrorMessage';
import { Grid } from '../Grid';
import { Text } from '../Text';
import { OverlayScrollView } from './OverlayScrollView';
import { OverlayTitle } from './OverlayTitle';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmTitle: string;
  confirmVariant?: 'destructive' | 'primary';
  isConfirmDisabled?: boolean;
  cancelTitle?: string;
  /** Names `onConfirm` in the error log. */
  operation: string;
  /** The group of messages from which one is shown if `onConfirm` rejects. */
  failureMessageKey?: 'errors.notSaved' | 'errors.notDeleted';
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
  operation,
  failureMessageKey = 'errors.notSaved',
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { submitAction, isPending, failureReason } = useSubmit(operation);
  const { isLandscapePhone, isLargeText, isNarrow } = useLayout();
  const paddingHorizontal = isNarrow ? SPACING.md : SPACING.xl;
  // A large message would push the field in `children` out of view.
  const isMessageLast = isLargeText && (isNarrow || isLandscapePhone);

  return (
    <View style={[styles.container, { marginBottom: insets.bottom, paddingHorizontal }]}>
      <Card style={[styles.dialog, isLandscapePhone && layoutStyles.readableWidth]}>
        <OverlayScrollView
          hasFooter
          contentContainerStyle={[styles.content, { paddingHorizontal }]}
        >
          <OverlayTitle title={title} />
          {!isMessageLast && <Text>{message}</Text>}
          {children}
          {isMessageLast && <Text>{message}</Text>}
        </OverlayScrollView>
        <View style={[styles.footer, { paddingHorizontal }]}>
          {failureReason && <ErrorMessage message={t(`${failureMessageKey}.${failureReason}`)} />}
          <Grid columnCount={isLandscapePhone ? 2 : 1}>
            <Button
              title={confirmTitle}
              variant={confirmVariant}
              disabled={isConfirmDisabled}
              isBusy={isPending}
              onPress={() => submitAction(onConfirm)}
            />
            <Button
              title={cancelTitle ?? t('common.cancel')}
              variant="secondary"
              disabled={isPending}
              onPress={onCancel}
            />
          </Grid>
        </View>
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
  content: { gap: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
