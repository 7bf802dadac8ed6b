import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { Goal } from '../../domain/goal';
import { useAppDispatch } from '../../store/hooks/redux';
import { restartGoals } from '../../store/thunks/goals';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

interface RestartActionsProps {
  goal: Goal;
  size: 'small' | 'medium';
  secondaryTitle: string;
  onSecondaryPress: () => void;
}

/** "Start again" for the achieved `goal`, beside a second button. */
export function RestartActions({
  goal,
  size,
  secondaryTitle,
  onSecondaryPress,
}: RestartActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();

  return (
    <View style={styles.actions}>
      <Button
        title={t('goals.startAgain')}
        icon={isLargeText ? undefined : ArrowCounterClockwiseIcon}
        size={size}
        onPress={() => dispatch(restartGoals([goal]))}
        style={styles.primary}
      />
      <Button
        title={secondaryTitle}
        variant="secondary"
        size={size}
        onPress={onSecondaryPress}
        style={styles.secondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: SPACING.md },
  primary: { flexGrow: 2 },
  secondary: { flexGrow: 1 },
});
