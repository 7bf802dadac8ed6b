import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { rowStyles } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { DailyTotal } from '../../domain/dailyTotal';
import { addLocalDays, type LocalDay } from '../../domain/localDay';
import { useDateFormats } from '../../i18n/dateFormats';
import { describeCounts, formatCounts, formatNet } from '../../i18n/phrases';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

interface DayRowProps {
  localDay: LocalDay;
  today: LocalDay;
  /** Undefined for a day without entries. */
  total: DailyTotal | undefined;
  isExpanded: boolean;
  onToggle: (localDay: LocalDay) => void;
}

export const DayRow = memo(function DayRow({
  localDay,
  today,
  total,
  isExpanded,
  onToggle,
}: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMediumDate } = useDateFormats();
  const { isLargeText, isNarrow } = useLayout();
  const relativeNames = {
    [today]: t('history.today'),
    [addLocalDays(today, -1)]: t('history.yesterday'),
  };
  const day = relativeNames[localDay] ?? formatMediumDate(localDay);

  return (
    <Pressable
      label={t('history.dayLabel', { day, figures: describeCounts(t, total) })}
      aria-expanded={isExpanded}
      onPress={() => onToggle(localDay)}
      style={[rowStyles.row, styles.row, isExpanded && styles.expanded]}
    >
      <View style={[layoutStyles.fill, !isLargeText && !isNarrow && styles.inline]}>
        <Text variant="bodyStrong">{day}</Text>
        <Text variant="caption" color="textSecondary">
          {total ? formatCounts(t, total) : t('history.noEntries')}
        </Text>
      </View>
      {total && (
        <Text variant="title" style={styles.net}>
          {formatNet(total)}
        </Text>
      )}
      <Icon glyph={isExpanded ? CaretUpIcon : CaretDownIcon} size={18} />
    </Pressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { gap: SPACING.sm },
  expanded: { backgroundColor: colors.surfaceAccent },
  inline: { ...layoutStyles.wrappingRow, justifyContent: 'space-between', rowGap: 0 },
  net: { minWidth: SPACING.xxl, textAlign: 'right' },
}));
