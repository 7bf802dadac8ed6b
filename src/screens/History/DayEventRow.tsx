import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { rowStyles } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { layoutStyles } from '../../theme/layout';

export function DayEventRow({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      label={t('dayEvent.label', { text })}
      accessibilityHint={t('history.editHint')}
      onPress={onPress}
      style={rowStyles.row}
    >
      <Icon glyph={FlagIcon} color="primary" />
      <Text style={layoutStyles.fill}>{text}</Text>
    </Pressable>
  );
}
