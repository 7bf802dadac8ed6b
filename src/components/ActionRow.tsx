import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface ActionRowProps extends Omit<PressableProps, 'children' | 'label' | 'style'> {
  title: string;
  /** The screen-reader name. Defaults to `title`. */
  label?: string;
  detail?: string;
  icon?: IconGlyph;
  trailing?: ReactNode;
}

export function ActionRow({
  title,
  label = title,
  detail,
  icon,
  trailing,
  ...props
}: ActionRowProps): ReactNode {
  return (
    <Pressable {...props} label={label} accessibilityHint={detail} style={rowStyles.row}>
      {icon && <Icon glyph={icon} />}
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
