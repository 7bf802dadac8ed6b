import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderContainer } from '../../components/HeaderContainer';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={GearSixIcon}
      label={t('common.settings')}
      color="onHeader"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

/** A person who is added from this header joins the group with `groupId`. */
export function PeopleHeader({ groupId }: { groupId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();

  return (
    <HeaderContainer>
      <Text
        role="heading"
        variant={isNarrow ? 'headline' : 'display'}
        color="onHeader"
        numberOfLines={1}
        style={styles.title}
      >
        {t('people.title')}
      </Text>
      <SettingsButton />
      <View style={styles.addButton}>
        <IconButton
          icon={PlusIcon}
          label={t('people.add')}
          isRaised
          onPress={() => navigation.navigate('PersonEdit', { groupId })}
        />
      </View>
    </HeaderContainer>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: SPACING.sm },
  addButton: { marginLeft: SPACING.xs, marginRight: SPACING.sm },
});
