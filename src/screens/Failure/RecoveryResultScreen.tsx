import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { RecoveryReport } from '../../domain/recoveryReport';
import { useAppDispatch } from '../../store/hooks/redux';
import { recoveryReportDismissed } from '../../store/slices/damage';
import { SPACING } from '../../theme/tokens';
import { StatusScreen } from './StatusScreen';

export function RecoveryResultScreen({ report }: { report: RecoveryReport }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outcome = report.hasLostRows ? 'partial' : 'complete';
  const counts = [
    t('common.count.person', { count: report.personCount }),
    t('common.count.entry', { count: report.entryCount }),
    t('common.count.goal', { count: report.goalCount }),
  ];

  return (
    <StatusScreen
      icon={report.hasLostRows ? WarningCircleIcon : CheckCircleIcon}
      title={t(`recovery.${outcome}.title`)}
      message={t(`recovery.${outcome}.message`)}
      actions={
        <Button
          title={t('recovery.continue')}
          onPress={() => dispatch(recoveryReportDismissed())}
        />
      }
    >
      <View style={styles.details}>
        <RowGroup>
          {counts.map((count) => (
            <Text key={count} variant="title" isCentered style={styles.count}>
              {count}
            </Text>
          ))}
        </RowGroup>
        {report.unnamedPersonCount > 0 && (
          <Notice
            icon={UserIcon}
            message={t('recovery.unnamedPeople', { count: report.unnamedPersonCount })}
          />
        )}
      </View>
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  count: { padding: SPACING.md },
});
