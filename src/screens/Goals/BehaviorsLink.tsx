import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function BehaviorsLink({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ActionRow
        icon={ListChecksIcon}
        title={t('behaviors.link')}
        detail={t('behaviors.linkDetail')}
        trailing={<Icon glyph={CaretRightIcon} size={20} />}
        onPress={() => navigation.navigate('Behaviors', { personId })}
      />
    </RowGroup>
  );
}
