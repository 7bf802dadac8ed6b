import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '../../components/Pressable';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { GoalGroup } from '../../domain/goalHistory';
import { formatStatus } from '../../i18n/phrases';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { useGroupDetail } from './useGroupDetail';

interface PastGoalRowProps {
  group: GoalGroup;
  onPress: () => void;
}

export function PastGoalRow({ group, onPress }: PastGoalRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const detail = useGroupDetail(group);
  const { title, status } = group.latestGoal;
  const repeatCount = group.goalIds.length;
  const isStacked = isLargeText || isNarrow;

  return (
    <Pressable
      label={[title, formatStatus(t, status, repeatCount), detail].join(', ')}
      onPress={onPress}
      style={[styles.row, !isStacked && layoutStyles.row]}
    >
      <View style={isStacked ? styles.stackedText : layoutStyles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <StatusPill status={status} repeatCount={repeatCount} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: SPACING.xs, padding: SPACING.md },
  stackedText: { alignSelf: 'stretch' },
});
