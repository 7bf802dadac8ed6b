import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ArchivedPeopleScreen } from '../screens/ArchivedPeople/ArchivedPeopleScreen';
import { BehaviorCreateScreen } from '../screens/Behaviors/BehaviorCreateScreen';
import { BehaviorEditScreen } from '../screens/Behaviors/BehaviorEditScreen';
import { BehaviorsScreen } from '../screens/Behaviors/BehaviorsScreen';
import { BoardScreen } from '../screens/Board/BoardScreen';
import { RenderErrorBoundary } from '../screens/Failure/RenderErrorBoundary';
import { GoalCreateScreen } from '../screens/GoalEdit/GoalCreateScreen';
import { GoalEditScreen } from '../screens/GoalEdit/GoalEditScreen';
import { GoalsScreen } from '../screens/Goals/GoalsScreen';
import { GroupEditScreen } from '../screens/GroupEdit/GroupEditScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { MissedEntryScreen } from '../screens/MissedEntry/MissedEntryScreen';
import { BehaviorPatternsScreen } from '../screens/Patterns/BehaviorPatternsScreen';
import { PatternsScreen } from '../screens/Patterns/PatternsScreen';
import { PeopleScreen } from '../screens/People/PeopleScreen';
import { PeopleOptionsScreen } from '../screens/PersonEdit/PeopleOptionsScreen';
import { PersonEditScreen } from '../screens/PersonEdit/PersonEditScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { RecentStarsScreen } from '../screens/RecentStars/RecentStarsScreen';
import { RewardListScreen } from '../screens/Rewards/RewardListScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';
import { useIsMotionReduced } from '../theme/motion';
import { useTheme } from '../theme/theme';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

export function RootNavigator(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const animation = useIsMotionReduced() ? 'fade' : 'default';
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ children, navigation, route }) => (
          <RenderErrorBoundary onBack={route.name === 'People' ? undefined : navigation.goBack}>
            {children}
          </RenderErrorBoundary>
        )}
      >
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="PersonEdit" component={PersonEditScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="GoalCreate" component={GoalCreateScreen} />
        <Stack.Screen name="GoalEdit" component={GoalEditScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Patterns" component={PatternsScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="MissedEntry" component={MissedEntryScreen} />
        <Stack.Screen name="Behaviors" component={BehaviorsScreen} />
        <Stack.Screen name="BehaviorCreate" component={BehaviorCreateScreen} />
        <Stack.Screen name="BehaviorEdit" component={BehaviorEditScreen} />
        <Stack.Screen name="RewardList" component={RewardListScreen} />
        <Stack.Screen name="PeopleOptions" component={PeopleOptionsScreen} />
        <Stack.Screen name="GroupEdit" component={GroupEditScreen} />
        <Stack.Screen name="RecentStars" component={RecentStarsScreen} />
        <Stack.Screen name="BehaviorPatterns" component={BehaviorPatternsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          // The full-width back swipe of iOS would take over a drag on a volume slider.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ArchivedPeople" component={ArchivedPeopleScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
