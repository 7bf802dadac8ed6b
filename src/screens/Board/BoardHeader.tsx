import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { HeaderContainer } from '../../components/HeaderContainer';
import { Icon } from '../../components/Icon';
import { BurstHop } from '../../components/motion/BurstHop';
import type { Burst } from '../../components/motion/useBurst';
import { Pressable } from '../../components/Pressable';
import { Emoji, Text } from '../../components/Text';
import type { Person } from '../../domain/person';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { BackButton } from '../common/header/ScreenHeader';
import { calculateHeaderLayout } from './layout/headerLayout';
import { useBoardMetrics } from './layout/useBoardMetrics';

const LINKS = [
  { route: 'Goals', titleKey: 'board.goals', icon: TargetIcon },
  { route: 'History', titleKey: 'board.history', icon: ChartBarIcon },
] as const;

export function BoardHeader({ person, burst }: { person: Person; burst: Burst }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, text } = useBoardMetrics();
  const { nameVariant, maxLineCount, hasAvatar } = calculateHeaderLayout(person.name, width, text);

  return (
    <HeaderContainer colorKey={person.colorKey}>
      <BackButton color="onPerson" />
      {hasAvatar && (
        <BurstHop burst={burst}>
          {person.avatarEmoji ? (
            <Emoji emoji={person.avatarEmoji} size={28} />
          ) : (
            <Avatar isRound person={person} size={34} />
          )}
        </BurstHop>
      )}
      <Text
        role="heading"
        variant={nameVariant}
        color="onPerson"
        numberOfLines={maxLineCount}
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
