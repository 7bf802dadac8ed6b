import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';

/** The icon before a caption. With large text it aligns with the first line, not the middle one. */
export function CaptionIcon(props: ComponentProps<typeof Icon>): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View style={isLargeText && styles.firstLine}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  firstLine: { alignSelf: 'flex-start', paddingTop: SPACING.sm },
});
