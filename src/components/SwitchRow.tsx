import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { ActionRow } from './ActionRow';

interface SwitchRowProps {
  title: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a native switch is smaller than `MIN_TARGET_SIZE`. */
export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ActionRow
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.divider, true: colors.primary }}
            ios_backgroundColor={colors.divider}
            thumbColor={colors.markRing}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
