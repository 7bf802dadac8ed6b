import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { ErrorMessage } from './ErrorMessage';
import { Text } from './Text';

interface FieldProps extends PropsWithChildren {
  label: string;
  counter?: string;
  hint?: string;
  errorMessage?: string;
}

/** The label, counter, error and hint around a form control. */
export function Field({ label, counter, hint, errorMessage, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label" style={layoutStyles.fill}>
          {label}
        </Text>
        {counter !== undefined && (
          <Text variant="monospace" color="textSecondary">
            {counter}
          </Text>
        )}
      </View>
      {children}
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  header: { ...layoutStyles.row, alignItems: 'flex-end' },
});
