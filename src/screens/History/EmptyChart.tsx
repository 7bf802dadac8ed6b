import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarShape } from '../../components/StarShape';
import { Text } from '../../components/Text';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

export function EmptyChart(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <StarShape size={72} isEmpty />
      <Text variant="title" isCentered>
        {t('history.chart.empty')}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('history.chart.emptyHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...layoutStyles.centered,
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
