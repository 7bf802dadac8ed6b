import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { rowStyles } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { type DailyTotal, getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../domain/entry';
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
  eventCount: number;
  isExpanded: boolean;
  onToggle: (localDay: LocalDay) => void;
}

export const DayRow = memo(function DayRow({
  localDay,
  today,
  total,
  eventCount,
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

  function getCountLines(): string[] {
    if (!total) return [t('history.noEntries')];
    if (!isLargeText) return [formatCounts(t, total)];
    // A single line would wrap between a number and its noun.
    return ENTRY_KINDS.map((kind) =>
      t(`common.count.${kind}`, { count: getKindCount(total, kind) }),
    );
  }

  return (
    <Pressable
      label={t('history.dayLabel', { day, figures: describeCounts(t, total) })}
      accessibilityHint={eventCount > 0 ? t('dayEvent.count', { count: eventCount }) : undefined}
      aria-expanded={isExpanded}
      onPress={() => onToggle(localDay)}
      style={[rowStyles.row, styles.row, isExpanded && styles.expanded]}
    >
      <View style={[layoutStyles.fill, !isLargeText && !isNarrow && styles.inline]}>
        <View style={styles.day}>
          <Text variant="bodyStrong" style={layoutStyles.shrink}>
            {day}
          </Text>
          {eventCount > 0 && <Icon glyph={FlagIcon} color="primary" size={16} />}
        </View>
        {getCountLines().map((line) => (
          <Text key={line} variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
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
  day: { ...layoutStyles.row, gap: SPACING.xs },
  net: { minWidth: SPACING.xxl, textAlign: 'right' },
}));
