import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { Grid } from '../../components/Grid';
import { OptionTile } from '../../components/OptionTile';
import { COLOR_KEYS, type ColorKey } from '../../domain/person';
import { useTheme } from '../../theme/theme';

interface ColorFieldProps {
  value: ColorKey;
  onChange: (colorKey: ColorKey) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={t('personEdit.color')}>
      <Grid role="radiogroup" aria-label={t('personEdit.color')} columnCount={4}>
        {COLOR_KEYS.map((colorKey) => (
          <OptionTile
            key={colorKey}
            label={t(`personEdit.colors.${colorKey}`)}
            isChecked={colorKey === value}
            onPress={() => onChange(colorKey)}
            style={{ backgroundColor: colors[colorKey] }}
          />
        ))}
      </Grid>
    </Field>
  );
}
