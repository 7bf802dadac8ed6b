import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { HeaderContainer } from '../../components/HeaderContainer';
import type { IconGlyph } from '../../components/Icon';
import { MessageView } from '../../components/MessageView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSubmit } from '../../hooks/useSubmit';
import { SPACING } from '../../theme/tokens';

interface FailureScreenProps extends PropsWithChildren {
  icon: IconGlyph;
  title: string;
  message: string;
  onRetry: () => Promise<void> | void;
}

/** `children` are further actions. They go above Retry, so that Retry never moves. */
export function FailureScreen({
  icon,
  title,
  message,
  onRetry,
  children,
}: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { submitAction, isPending } = useSubmit('retry');
  useAnnouncement(`${title}. ${message}`);

  const header = (
    <HeaderContainer>
      <Text variant="heading" color="onHeader" style={styles.appName}>
        {t('common.appName')}
      </Text>
    </HeaderContainer>
  );
  return (
    <Screen header={header}>
      <ScrollBody hasFooter>
        <MessageView icon={icon} title={title} message={message} />
      </ScrollBody>
      <ScreenFooter>
        {children}
        <Button
          title={t('common.retry')}
          icon={ArrowClockwiseIcon}
          isBusy={isPending}
          onPress={() => submitAction(onRetry)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ appName: { padding: SPACING.sm } });
