import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import { damageScreenOpened, selectIsDamaged } from '../../../store/slices/damage';
import { writeFailuresDismissed } from '../../../store/slices/writeFailures';
import { createStyles } from '../../../theme/createStyles';
import { FontScaleContext, layoutStyles, useLayout } from '../../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../../theme/tokens';
import { useWriteFailureMessage } from './useWriteFailureMessage';

/** Keeps a message about one failure within the banner's height on the narrowest phone. */
const MAX_NARROW_FONT_SCALE = 1.5;

/** Says what was not saved, and offers Recover for as long as the database is damaged. */
export function WriteFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { isLargeText, isNarrow } = useLayout();
  const fontScale = use(FontScaleContext);
  const isDamaged = useAppSelector(selectIsDamaged);
  const message = useWriteFailureMessage();
  if (message === null) return null;

  const isStacked = isDamaged && isLargeText;
  return (
    <View style={[styles.banner, !isStacked && layoutStyles.row]}>
      {!isLargeText && <Icon glyph={WarningCircleIcon} color="error" />}
      <ScrollView
        style={isStacked ? styles.stackedScroll : styles.scroll}
        contentContainerStyle={styles.message}
      >
        <FontScaleContext value={isNarrow ? Math.min(fontScale, MAX_NARROW_FONT_SCALE) : fontScale}>
          <Text variant="caption">{message}</Text>
        </FontScaleContext>
      </ScrollView>
      {isDamaged ? (
        <TextButton title={t('recovery.action')} onPress={() => dispatch(damageScreenOpened())} />
      ) : (
        <IconButton
          icon={XIcon}
          label={t('common.dismiss')}
          onPress={() => dispatch(writeFailuresDismissed())}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: BORDER_WIDTH.thick,
    borderColor: colors.error,
    backgroundColor: colors.surface,
  },
  // The height limits keep a long message from moving the Board's buttons off a small screen.
  scroll: { flex: 1, maxHeight: 136 },
  stackedScroll: { maxHeight: 112 },
  message: { paddingVertical: SPACING.sm },
}));
