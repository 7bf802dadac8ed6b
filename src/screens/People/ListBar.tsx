import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { TOAST_HEIGHT } from '../../components/Toast';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { TodayCaption, UndoSlot } from '../common/bottomBar/UndoSlot';

interface BarButtonProps {
  icon: IconGlyph;
  title: string;
  /** Fills the row, with the title beside the icon. */
  isWide: boolean;
  onPress: () => void;
}

function BarButton({ icon, title, isWide, onPress }: BarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      label={title}
      isRaised
      onPress={onPress}
      style={[styles.button, isWide && styles.wideButton]}
    >
      <Icon glyph={icon} size={20} />
      <Text variant={isWide ? 'control' : 'iconLabel'} style={layoutStyles.shrink}>
        {title}
      </Text>
    </Pressable>
  );
}

interface ListBarProps {
  hasSeveralPeople: boolean;
  onSelect: () => void;
  onOpenRecentStars: () => void;
}

/** The content of the bottom bar outside selection mode. */
export function ListBar({
  hasSeveralPeople,
  onSelect,
  onOpenRecentStars,
}: ListBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, width } = useLayout();
  const isStacked = isLargeText && width < MAX_CONTENT_WIDTH;
  const isSlotInline = hasSeveralPeople && !isStacked;
  const undoSlot = (
    <UndoSlot style={isSlotInline && layoutStyles.fill}>
      <TodayCaption textAlign={isSlotInline ? 'right' : 'center'} />
    </UndoSlot>
  );

  return (
    <View style={isSlotInline ? styles.row : layoutStyles.stack}>
      {!isSlotInline && undoSlot}
      {hasSeveralPeople && (
        <View style={styles.row}>
          <BarButton
            icon={ChecksIcon}
            title={t('selection.start')}
            isWide={isStacked}
            onPress={onSelect}
          />
          <BarButton
            icon={CalendarCheckIcon}
            title={t('recentStars.open')}
            isWide={isStacked}
            onPress={onOpenRecentStars}
          />
        </View>
      )}
      {isSlotInline && undoSlot}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  button: {
    ...layoutStyles.centered,
    minWidth: 58,
    minHeight: TOAST_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wideButton: { ...layoutStyles.row, flexGrow: 1, flexShrink: 1 },
}));
