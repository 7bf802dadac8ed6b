import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderContainer } from '../../../components/HeaderContainer';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { layoutStyles } from '../../../theme/layout';
import type { ColorRole } from '../../../theme/palettes/palette';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme/tokens';

export function BackButton({ color }: { color: ColorRole }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={ArrowLeftIcon}
      label={t('common.back')}
      color={color}
      onPress={navigation.goBack}
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactNode {
  return (
    <HeaderContainer>
      <BackButton color="onHeader" />
      <Text
        role="heading"
        variant="headerTitle"
        color="onHeader"
        isCentered={!action}
        numberOfLines={2}
        style={layoutStyles.fill}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </HeaderContainer>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: MIN_TARGET_SIZE, paddingRight: SPACING.sm },
});
