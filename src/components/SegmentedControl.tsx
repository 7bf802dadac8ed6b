import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { layoutStyles, useLayout } from '../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Segment<Value> {
  value: Value;
  title: string;
  /** The screen-reader name. Defaults to `title`. */
  label?: string;
  icon?: IconGlyph;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  const isCompact = isNarrow && isLargeText;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map((segment, index) => {
        const isChecked = segment.value === value;
        const color = isChecked ? 'onPrimary' : 'text';
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-checked={isChecked}
            label={segment.label ?? segment.title}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isCompact ? styles.contentWidth : layoutStyles.fill,
              index > 0 && styles.divided,
              isChecked && styles.checked,
            ]}
          >
            {!isCompact && segment.icon && <Icon glyph={segment.icon} color={color} size={18} />}
            <Text variant="control" color={color} isCentered>
              {segment.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  segment: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    padding: SPACING.xs,
  },
  // Equal widths would break the longest title within a word.
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  divided: { borderLeftWidth: BORDER_WIDTH.medium, borderColor: colors.outline },
  checked: { backgroundColor: colors.primary },
}));
