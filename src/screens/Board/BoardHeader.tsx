import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeaderContainer } from '../../components/HeaderContainer';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Emoji, Text } from '../../components/Text';
import type { Person } from '../../domain/person';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { BackButton } from '../common/header/ScreenHeader';

const LINKS = [
  { route: 'Goals', titleKey: 'board.goals', icon: TargetIcon },
  { route: 'History', titleKey: 'board.history', icon: ChartBarIcon },
] as const;

export function BoardHeader({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow, isLargeText } = useLayout();
  const emoji = isNarrow && isLargeText ? null : person.avatarEmoji;

  return (
    <HeaderContainer colorKey={person.colorKey}>
      <BackButton color="onPerson" />
      {emoji !== null && <Emoji emoji={emoji} size={28} />}
      <Text
        role="heading"
        variant="headline"
        color="onPerson"
        numberOfLines={1}
        style={styles.name}
      >
        {person.name}
      </Text>
      {LINKS.map(({ route, titleKey, icon }) => (
        <Pressable
          key={route}
          label={t(titleKey)}
          onPress={() => navigation.navigate(route, { personId: person.id })}
          style={styles.link}
        >
          <Icon glyph={icon} color="onPerson" />
          <Text variant="iconLabel" color="onPerson">
            {t(titleKey)}
          </Text>
        </Pressable>
      ))}
    </HeaderContainer>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, marginLeft: SPACING.xs },
  link: { ...layoutStyles.centered, paddingHorizontal: SPACING.xs },
});
