import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ReducedMotionScope } from '../../components/motion/ReducedMotionScope';
import { StarBurst } from '../../components/motion/StarBurst';
import { ScreenFooter } from '../../components/Screen';
import type { Person } from '../../domain/person';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLayout } from '../../theme/layout';
import { useAddStar } from './useAddStar';

const BURST_RADIUS = 110;

function GroupStarButton({ personIds }: { personIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { burst, addStar } = useAddStar(personIds);
  return (
    <StarBurst burst={burst} radius={BURST_RADIUS}>
      <Button
        title={t('board.addStar')}
        label={t('people.selection.addStar', {
          people: t('common.count.person', { count: personIds.length }),
        })}
        icon={StarIcon}
        variant="star"
        size={isLargeText ? 'small' : 'medium'}
        disabled={personIds.length === 0}
        onPress={addStar}
        style={styles.starButton}
      />
    </StarBurst>
  );
}

/** The actions for the selected `people`. */
export function SelectionFooter({ people }: { people: Person[] }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const navigation = useAppNavigation();
  const personIds = people.map((person) => person.id);

  return (
    <ScreenFooter style={styles.footer}>
      <View style={styles.starColumn}>
        <ReducedMotionScope isReduced={people.every((person) => person.isFeedbackMuted)}>
          <GroupStarButton personIds={personIds} />
        </ReducedMotionScope>
      </View>
      <Button
        title={t('people.selection.setGoal')}
        variant="secondary"
        size={isLargeText ? 'small' : 'medium'}
        disabled={personIds.length === 0}
        onPress={() => navigation.navigate('GoalCreate', { personIds })}
        style={styles.goalButton}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  starColumn: { flex: 2 },
  starButton: { minHeight: 64 },
  goalButton: { flex: 1 },
});
