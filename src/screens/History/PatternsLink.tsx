import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';

interface PatternsLinkProps {
  hasBehaviors: boolean;
  onPress: () => void;
}

export function PatternsLink({ hasBehaviors, onPress }: PatternsLinkProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ActionRow
        icon={ClockIcon}
        title={t('patterns.title')}
        detail={t(hasBehaviors ? 'patterns.detailWithBehaviors' : 'patterns.detail')}
        trailing={<Icon glyph={CaretRightIcon} size={20} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
