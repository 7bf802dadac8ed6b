import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderContainer } from '../../components/HeaderContainer';
import { Icon } from '../../components/Icon';
import { Screen, ScreenFooter, useFullBleedStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOverflowDivider } from '../../components/useOverflowDivider';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { SettingsButton } from './PeopleHeader';
import { WelcomeIllustration } from './WelcomeIllustration';

const FEATURES = [
  { key: 'star', icon: StarIcon },
  { key: 'goal', icon: TargetIcon },
  { key: 'privacy', icon: LockSimpleIcon },
] as const;

const ILLUSTRATION_HEIGHTS = { compact: 104, regular: 176, expanded: 260 };

export function WelcomeView(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isLandscape, isNarrow, isPortraitTablet, sizeClass } = useLayout();
  const fullBleedStyle = useFullBleedStyle();
  const dividerProps = useOverflowDivider({ hasFooter: true });

  const header = (
    <HeaderContainer style={styles.header}>
      <Text variant="heading" color="onHeader" style={styles.appName}>
        {t('common.appName')}
      </Text>
      <SettingsButton />
    </HeaderContainer>
  );

  return (
    <Screen header={header}>
      <WriteFailureBanner />
      <View style={[layoutStyles.fill, fullBleedStyle]}>
        <ScrollView {...dividerProps} bounces={false} contentContainerStyle={styles.body}>
          <View style={[styles.hero, isLandscape && styles.heroRow]}>
            <WelcomeIllustration height={ILLUSTRATION_HEIGHTS[sizeClass]} />
            <Text
              role="heading"
              variant={isNarrow ? 'headline' : 'display'}
              color="onHeader"
              isCentered={isPortraitTablet}
              style={styles.headline}
            >
              {t('welcome.headline')}
            </Text>
          </View>
          <View style={styles.features}>
            {FEATURES.map(({ key, icon }) => (
              <View key={key} style={styles.feature}>
                <Card style={styles.featureIcon}>
                  <Icon glyph={icon} />
                </Card>
                <View style={layoutStyles.fill}>
                  <Text variant="title">{t(`welcome.${key}.title`)}</Text>
                  <Text variant="caption" color="textSecondary">
                    {t(`welcome.${key}.detail`)}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      <ScreenFooter>
        <Button
          title={t('people.add')}
          icon={PlusIcon}
          onPress={() => navigation.navigate('PersonEdit')}
          style={styles.button}
        />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { borderBottomWidth: 0 },
  appName: { flex: 1, marginLeft: SPACING.sm },
  body: { flexGrow: 1 },
  hero: {
    flexGrow: 2,
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
    borderBottomWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.header,
  },
  heroRow: { ...layoutStyles.centered, flexDirection: 'row' },
  headline: { paddingHorizontal: SPACING.lg },
  features: {
    ...layoutStyles.readableWidth,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  feature: { ...layoutStyles.row, gap: SPACING.lg },
  featureIcon: {
    ...layoutStyles.centered,
    width: 48,
    height: 48,
    borderWidth: BORDER_WIDTH.medium,
    backgroundColor: colors.surfacePositive,
  },
  button: { minHeight: 64 },
}));
