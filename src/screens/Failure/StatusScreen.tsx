import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderContainer } from '../../components/HeaderContainer';
import type { IconGlyph } from '../../components/Icon';
import { MessageView } from '../../components/MessageView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

interface StatusScreenProps extends PropsWithChildren {
  icon: IconGlyph;
  title: string;
  message: string;
  /** They remount when the layout changes, so they must hold no state. */
  actions: ReactNode;
  /** Goes at the end of the header. */
  headerAction?: ReactNode;
}

/** A screen outside the navigator. `children` go below the message. */
export function StatusScreen({
  icon,
  title,
  message,
  actions,
  headerAction,
  children,
}: StatusScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isLandscapePhone } = useLayout();
  // Several fixed buttons would leave these layouts no room for the message.
  const hasFooter = !isLargeText && !isLandscapePhone;
  useAnnouncement(t('errors.announcement', { title, message }));

  const header = (
    <HeaderContainer>
      <Text variant="heading" color="onHeader" style={styles.appName}>
        {t('common.appName')}
      </Text>
      {headerAction}
    </HeaderContainer>
  );
  return (
    <Screen header={header}>
      <ScrollBody hasFooter={hasFooter}>
        <MessageView icon={icon} title={title} message={message}>
          {children}
        </MessageView>
        {!hasFooter && <View style={styles.actions}>{actions}</View>}
      </ScrollBody>
      {hasFooter && <ScreenFooter>{actions}</ScreenFooter>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  appName: { flex: 1, padding: SPACING.sm },
  actions: { gap: SPACING.md },
});
