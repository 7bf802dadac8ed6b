import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import type { EntryKind } from '../../../domain/entry';
import { layoutStyles } from '../../../theme/layout';

/** The two actions of "New entry". They share a row if both titles fit on it. */
export function LogButtons({ onLog }: { onLog: (kind: EntryKind) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        title={t('note.log.star')}
        label={t('note.logLabel.star')}
        icon={StarIcon}
        variant="star"
        onPress={() => onLog('star')}
        style={[layoutStyles.grow, layoutStyles.shrink]}
      />
      <Button
        title={t('note.log.setback')}
        label={t('note.logLabel.setback')}
        variant="muted"
        onPress={() => onLog('setback')}
        style={[layoutStyles.grow, layoutStyles.shrink]}
      />
    </View>
  );
}
