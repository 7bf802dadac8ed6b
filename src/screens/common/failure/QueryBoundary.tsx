import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { LoadingView } from '../../../components/LoadingView';
import { MessageView } from '../../../components/MessageView';
import { ScrollBody } from '../../../components/ScrollBody';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import type { Query } from '../../../store/hooks/useQuery';
import { damageScreenOpened, selectIsDamaged } from '../../../store/slices/damage';
import { SPACING } from '../../../theme/tokens';

interface QueryBoundaryProps<Data> {
  query: Query<Data>;
  /** Whether the screen shows a footer in the loading and failed states. */
  hasFooter?: boolean;
  children: (data: Data) => ReactNode;
}

function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDamaged = useAppSelector(selectIsDamaged);
  useAnnouncement(t('errors.load.title'));

  return (
    <MessageView
      icon={DatabaseIcon}
      title={t('errors.load.title')}
      message={t(isDamaged ? 'errors.load.damage' : 'errors.load.message')}
    >
      <View style={styles.actions}>
        {isDamaged && (
          <Button
            title={t('recovery.action')}
            icon={WrenchIcon}
            onPress={() => dispatch(damageScreenOpened())}
          />
        )}
        <Button
          title={t('common.retry')}
          icon={ArrowClockwiseIcon}
          variant="secondary"
          onPress={onRetry}
        />
      </View>
    </MessageView>
  );
}

/** Renders a screen's body from the data of `query`, or its loading or failed state. */
export function QueryBoundary<Data>({
  query,
  hasFooter,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollBody hasFooter={hasFooter}>
      {query.hasFailed ? <LoadFailure onRetry={query.retryQuery} /> : <LoadingView />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.md } });
