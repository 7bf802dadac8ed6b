import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../theme/layout';
import type { ColorRole } from '../theme/palettes/palette';
import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export const ROW_PICTURE_SIZE = 28;

interface PictureRowProps extends PropsWithChildren {
  picture: ReactNode;
  title: string | null;
  color?: ColorRole;
}

/** A row of a `RowGroup` with a picture before its title. `children` follow the title. */
export function PictureRow({ picture, title, color, children }: PictureRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="bodyStrong" color={color} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface EditRowProps extends Pick<PictureRowProps, 'picture' | 'title'> {
  label: string;
  onPress: () => void;
}

/** A row that opens the editor of its item. */
export function EditRow({ label, onPress, ...props }: EditRowProps): ReactNode {
  return (
    <Pressable label={label} onPress={onPress}>
      <PictureRow {...props}>
        <Icon glyph={CaretRightIcon} size={20} />
      </PictureRow>
    </Pressable>
  );
}

interface AddRowProps {
  title: string;
  /** The screen-reader name. Defaults to `title`. */
  label?: string;
  onPress: () => void;
}

/** The last row of an editable list. */
export function AddRow({ title, label = title, onPress }: AddRowProps): ReactNode {
  return (
    <Pressable label={label} onPress={onPress}>
      <PictureRow
        picture={<Icon glyph={PlusIcon} color="primary" />}
        title={title}
        color="primary"
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layoutStyles.row,
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  picture: { alignItems: 'center', minWidth: 36 },
  title: { flex: 1, paddingVertical: SPACING.xs },
});
