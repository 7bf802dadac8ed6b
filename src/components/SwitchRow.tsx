import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { ActionRow } from './ActionRow';

interface SwitchRowProps {
  title: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ActionRow
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: 3,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
