import { ArrowDownRightIcon } from 'phosphor-react-native/src/icons/ArrowDownRight';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { rowStyles } from '../../components/ActionRow';
import { EntryKindIcon } from '../../components/EntryKindIcon';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Emoji, Text } from '../../components/Text';
import type { Period } from '../../domain/period';
import type { BehaviorStatistics } from '../../domain/statistics/behaviorStatistics';
import { type ChangeDirection, getChangeDirection } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { describeTrackedDates } from './describeTrackedDates';
import { TrendChart } from './TrendChart';

const CHANGE_ICONS: Record<ChangeDirection, IconGlyph> = {
  up: ArrowUpRightIcon,
  down: ArrowDownRightIcon,
  equal: ArrowRightIcon,
};

interface Detail {
  text: string;
  icon?: IconGlyph;
}

/** Returns the change and the tracked dates, or the entry count if there is neither. */
function useDetails(statistics: BehaviorStatistics, period: Period): Detail[] {
  const { t } = useTranslation();
  const formats = useDateFormats();
  const { kind, behavior, entryCount, average, previousAverage } = statistics;

  const dateLines = behavior ? describeTrackedDates(t, formats, behavior, period) : [];
  const details: Detail[] = dateLines.map((text) => ({ text }));
  if (previousAverage !== null) {
    const direction = getChangeDirection(average, previousAverage);
    const text = t(`patterns.behaviors.change.${direction}`, { previous: previousAverage });
    details.unshift({ text, icon: CHANGE_ICONS[direction] });
  }
  return details.length > 0
    ? details
    : [{ text: t(`common.count.${kind}`, { count: entryCount }) }];
}

interface BehaviorRowProps {
  statistics: BehaviorStatistics;
  period: Period;
  onPress: () => void;
}

export function BehaviorRow({ statistics, period, onPress }: BehaviorRowProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, isLargeText } = useLayout();
  const { kind, behavior, average, trend } = statistics;
  const name = behavior?.name ?? t('patterns.behaviors.unassigned');
  const details = useDetails(statistics, period);
  const facts = [
    t('patterns.behaviors.label', { name, average }),
    ...details.map((detail) => detail.text),
  ];

  const isStacked = isNarrow || isLargeText;
  const figures = (
    <View style={[layoutStyles.row, isStacked && styles.stackedFigures]}>
      <TrendChart kind={kind} trend={trend} />
      <Text variant="heading" style={styles.average}>
        {t('common.number', { value: average })}
      </Text>
    </View>
  );

  return (
    <Pressable label={facts.join('. ')} onPress={onPress} style={[rowStyles.row, styles.row]}>
      <View style={styles.picture}>
        {behavior?.emoji ? (
          <Emoji emoji={behavior.emoji} size={26} />
        ) : (
          <EntryKindIcon kind={kind} />
        )}
      </View>
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{name}</Text>
        {details.map(({ text, icon }) => (
          <View key={text} style={styles.detail}>
            {icon && <Icon glyph={icon} color="textSecondary" size={isLargeText ? 20 : 14} />}
            <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
              {text}
            </Text>
          </View>
        ))}
        {isStacked && figures}
      </View>
      {!isStacked && figures}
      <Icon glyph={CaretRightIcon} size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, minHeight: 64, paddingRight: SPACING.sm },
  picture: { ...layoutStyles.centered, minWidth: 34 },
  detail: { ...layoutStyles.row, gap: SPACING.xs },
  stackedFigures: { justifyContent: 'space-between', marginTop: SPACING.xs },
  average: { minWidth: 44, textAlign: 'right' },
});
