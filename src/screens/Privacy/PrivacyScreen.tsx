import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { ScreenHeader } from '../common/header/ScreenHeader';

const TOPICS = [
  { key: 'stored', icon: DeviceMobileIcon },
  { key: 'network', icon: WifiSlashIcon },
  { key: 'backup', icon: CloudSlashIcon },
  { key: 'access', icon: EyeIcon },
  { key: 'deletion', icon: TrashIcon },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollBody>
        <Card isPadded style={styles.summary}>
          <Icon glyph={LockSimpleIcon} size={32} />
          <Text role="heading" variant="heading">
            {t('privacy.headline')}
          </Text>
          <Text>{t('privacy.summary')}</Text>
        </Card>
        <RowGroup>
          {TOPICS.map(({ key, icon }) => (
            <View key={key} style={styles.topic}>
              <View style={layoutStyles.row}>
                <Icon glyph={icon} />
                <Text role="heading" variant="title" style={layoutStyles.fill}>
                  {t(`privacy.${key}.title`)}
                </Text>
              </View>
              <Text color="textSecondary">{t(`privacy.${key}.message`)}</Text>
            </View>
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { gap: SPACING.sm, backgroundColor: colors.surfacePositive },
  topic: { gap: SPACING.sm, padding: SPACING.lg },
}));
