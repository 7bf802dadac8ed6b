import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { Grid } from '../../components/Grid';
import { OptionTile } from '../../components/OptionTile';
import { Text } from '../../components/Text';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

interface PreviewPickerProps<Value> {
  label: string;
  options: { value: Value; title: string; preview: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice whose options each show a live preview. */
export function PreviewPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PreviewPickerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const isList = isLargeText || isNarrow;

  return (
    <Field label={label}>
      <Grid role="radiogroup" aria-label={label} columnCount={isList ? 1 : options.length}>
        {options.map((option) => (
          <OptionTile
            key={option.value}
            label={t('settings.optionLabel', { group: label, option: option.title })}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <View style={isList ? styles.listContent : styles.tileContent}>
              <View style={styles.preview}>{option.preview}</View>
              <Text
                variant={isList ? 'control' : 'label'}
                isCentered={!isList}
                style={layoutStyles.shrink}
              >
                {option.title}
              </Text>
            </View>
          </OptionTile>
        ))}
      </Grid>
    </Field>
  );
}

const styles = StyleSheet.create({
  tileContent: { flexGrow: 1, alignSelf: 'stretch', gap: SPACING.sm, paddingVertical: SPACING.sm },
  listContent: { ...layoutStyles.row, alignSelf: 'stretch', gap: SPACING.lg, padding: SPACING.sm },
  preview: { alignItems: 'center', minWidth: 84 },
});
