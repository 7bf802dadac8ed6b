import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import {
  BORDER_WIDTH,
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { ScreenFooter, useBodyStyle } from '../Screen';
import { Text } from '../Text';
import { OverlayScrollView } from './OverlayScrollView';
import { OverlayTitle } from './OverlayTitle';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays above the keyboard while the rest scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A panel at the bottom of an `Overlay`. */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasFooter = footer !== undefined;
  const bodyStyle = useBodyStyle({ hasFooter });
  const isInset = useLayout().width > MAX_CONTENT_WIDTH;

  return (
    <View style={[styles.sheet, isInset && styles.inset]}>
      <OverlayScrollView hasFooter={hasFooter} contentContainerStyle={[bodyStyle, styles.body]}>
        <View style={styles.header}>
          {leading}
          <View style={styles.titles}>
            <OverlayTitle title={title} />
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </OverlayScrollView>
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    ...layoutStyles.readableWidth,
    flexShrink: 1,
    marginTop: 'auto',
    overflow: 'hidden',
    borderTopWidth: BORDER_WIDTH.medium,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  inset: { borderLeftWidth: BORDER_WIDTH.medium, borderRightWidth: BORDER_WIDTH.medium },
  body: { gap: SPACING.lg },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
}));
