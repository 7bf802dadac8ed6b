import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { Period } from '../../domain/period';
import { useDateFormats } from '../../i18n/dateFormats';
import { SPACING } from '../../theme/tokens';

interface PeriodStepperProps {
  period: Period;
  hasLater: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({ period, hasLater, onStep }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormats();
  return (
    <View style={styles.stepper}>
      <IconButton icon={CaretLeftIcon} label={t('history.earlier')} onPress={() => onStep(-1)} />
      <Text role="heading" variant="control" isCentered style={styles.dates}>
        {formatDateRange(period.firstDay, period.lastDay)}
      </Text>
      <IconButton
        icon={CaretRightIcon}
        label={t('history.later')}
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1, paddingVertical: SPACING.sm },
});
