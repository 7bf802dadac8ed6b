import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';

export function SetGoalButton({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Pressable
      label={t('board.setGoal')}
      onPress={() => navigation.navigate('GoalCreate', { personIds: [personId] })}
      style={styles.button}
    >
      <Icon glyph={TargetIcon} size={32} />
      <Text variant="title">{t('board.setGoal')}</Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('board.setGoalDetail')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    ...layoutStyles.centered,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH.medium,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
  },
}));
