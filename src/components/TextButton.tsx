import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '../theme/palettes/palette';
import { SPACING } from '../theme/tokens';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextButtonProps {
  title: string;
  color?: ColorRole;
  onPress: () => void;
}

export function TextButton({ title, color, onPress }: TextButtonProps): ReactNode {
  return (
    <Pressable label={title} onPress={onPress} style={styles.button}>
      <Text variant="control" color={color} isCentered style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  title: { textDecorationLine: 'underline' },
});
