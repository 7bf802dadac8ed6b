import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '../../../app.json';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { SoundsSection } from './SoundsSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.settings')} />}>
      <WriteFailureBanner />
      <ScrollBody>
        <SoundsSection />
        <AppearanceSection />
        <DataSection />
        <Text variant="monospace" color="textSecondary" isCentered>
          {t('settings.version', { version: appConfig.expo.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
