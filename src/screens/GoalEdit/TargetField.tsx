import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { Grid } from '../../components/Grid';
import { OptionTile } from '../../components/OptionTile';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { clamp } from '../../domain/clamp';
import { MAX_TARGET_STARS, MIN_TARGET_STARS, parseTargetStars } from '../../domain/goalInput';
import { parseUnsignedInteger } from '../../domain/integer';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

const TARGET_PRESETS = [3, 5, 10, 20, 50, 100];

interface TargetFieldProps {
  value: string;
  hasTriedToSave: boolean;
  onChange: (value: string) => void;
}

export function TargetField({ value, hasTriedToSave, onChange }: TargetFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const targetStars = parseTargetStars(value);
  // An empty value is a normal step in replacing the number, so it is an error only on save.
  const isInvalid = targetStars === null && (value !== '' || hasTriedToSave);

  function stepTarget(direction: number): void {
    const steppedValue = (parseUnsignedInteger(value) ?? 0) + direction;
    onChange(String(clamp(steppedValue, MIN_TARGET_STARS, MAX_TARGET_STARS)));
  }

  return (
    <View style={styles.container}>
      <Field
        label={t('goalEdit.target')}
        errorMessage={
          isInvalid
            ? t('goalEdit.targetOutOfRange', { min: MIN_TARGET_STARS, max: MAX_TARGET_STARS })
            : undefined
        }
      >
        <Stepper
          decreaseLabel={t('goalEdit.decreaseTarget')}
          increaseLabel={t('goalEdit.increaseTarget')}
          onStep={stepTarget}
        >
          <TextInput
            label={t('goalEdit.target')}
            variant="heading"
            value={value}
            onChangeText={onChange}
            isInvalid={isInvalid}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.input}
          />
        </Stepper>
      </Field>
      <Grid
        role="radiogroup"
        aria-label={t('goalEdit.targetPresets')}
        columnCount={isNarrow ? 3 : 6}
      >
        {TARGET_PRESETS.map((count) => (
          <OptionTile
            key={count}
            label={t('common.count.star', { count })}
            isChecked={count === targetStars}
            onPress={() => onChange(String(count))}
          >
            <Text variant="control">{count}</Text>
          </OptionTile>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  input: { textAlign: 'center' },
});
