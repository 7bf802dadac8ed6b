import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../../components/Text';
import { TOAST_HEIGHT } from '../../../components/Toast';
import { useDateFormats } from '../../../i18n/dateFormats';
import { useAppSelector } from '../../../store/hooks/redux';
import { selectToday } from '../../../store/slices/device';
import { selectUndoableBatch } from '../../../store/slices/entryBatch';
import { UndoToast } from '../undo/UndoToast';

interface UndoSlotProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/**
 * Reserves the area of the Undo toast, and shows `children` there while there is nothing to undo.
 * They take no touches, so a tap after the undo timeout does nothing. A toast of several lines
 * grows upwards, so the slot goes above or beside the bar's buttons, never below them.
 */
export function UndoSlot({ style, children }: UndoSlotProps): ReactNode {
  const canUndo = useAppSelector((state) => selectUndoableBatch(state) !== null);
  return (
    <View style={[styles.slot, style]}>
      {canUndo ? <UndoToast /> : <View style={styles.idleContent}>{children}</View>}
    </View>
  );
}

export function TodayCaption({ textAlign }: { textAlign: 'center' | 'right' }): ReactNode {
  const { formatFullDate } = useDateFormats();
  const today = useAppSelector(selectToday);
  return (
    <Text variant="overline" color="textSecondary" style={{ textAlign }}>
      {formatFullDate(today)}
    </Text>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', minHeight: TOAST_HEIGHT },
  idleContent: { pointerEvents: 'none' },
});
