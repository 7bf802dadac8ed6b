import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';

export function PatternsLink({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ActionRow
        icon={ClockIcon}
        title={t('patterns.title')}
        detail={t('patterns.detail')}
        trailing={<Icon glyph={CaretRightIcon} size={20} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
