import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { LoadingView } from '../../../components/LoadingView';
import { MessageView } from '../../../components/MessageView';
import { ScrollBody } from '../../../components/ScrollBody';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Query } from '../../../store/hooks/useQuery';

interface QueryBoundaryProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a screen's body from the data of `query`, or its loading or failed state. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(query.hasFailed ? t('errors.load.title') : null);
  if (query.data !== undefined) return children(query.data);

  return (
    <ScrollBody>
      {query.hasFailed ? (
        <MessageView
          icon={DatabaseIcon}
          title={t('errors.load.title')}
          message={t('errors.load.message')}
        >
          <Button
            title={t('common.retry')}
            icon={ArrowClockwiseIcon}
            variant="secondary"
            onPress={query.retryQuery}
          />
        </MessageView>
      ) : (
        <LoadingView />
      )}
    </ScrollBody>
  );
}
