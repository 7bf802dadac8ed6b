import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { LocalDay } from '../../domain/localDay';
import { useDateFormats } from '../../i18n/dateFormats';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

interface DayActionsRowProps {
  localDay: LocalDay;
  canAddEntry: boolean;
  onAddEntry: () => void;
  onAddEvent: () => void;
}

/** The last row of an expanded day. */
export function DayActionsRow({
  localDay,
  canAddEntry,
  onAddEntry,
  onAddEvent,
}: DayActionsRowProps): ReactNode {
  const { t } = useTranslation();
  const day = useDateFormats().formatMediumDate(localDay);
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;

  return (
    <View style={styles.row}>
      {canAddEntry && (
        <Button
          {...buttonProps}
          icon={PlusIcon}
          title={t('missedEntry.title')}
          label={t('missedEntry.openLabel', { day })}
          onPress={onAddEntry}
        />
      )}
      <Button
        {...buttonProps}
        icon={FlagIcon}
        title={t('dayEvent.add')}
        label={t('dayEvent.addLabel', { day })}
        onPress={onAddEvent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layoutStyles.wrappingRow, padding: SPACING.md },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
