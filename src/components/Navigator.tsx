import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type PropsWithChildren} from 'react';
import {useInterstitials} from '../hooks/useInterstitials';
import {useLook} from '../hooks/useLook';
import type {Routes} from '../types/routes';
import {HomeScreen} from './home/HomeScreen';
import {CoveredLook} from './layout/CoveredLook';
import {LearnScreen} from './learn/LearnScreen';
import {MySumScreen} from './learn/MySumScreen';
import {WhyScreen} from './learn/WhyScreen';
import {WorkingScreen} from './learn/WorkingScreen';
import {PractiseScreen} from './practise/PractiseScreen';
import {ReviewScreen} from './practise/ReviewScreen';
import {DailyScreen} from './quiz/DailyScreen';
import {SprintScreen} from './quiz/SprintScreen';
import {SprintsScreen} from './quiz/SprintsScreen';
import {TestScreen} from './quiz/TestScreen';
import {ResultScreen} from './result/ResultScreen';
import {ReviewSummaryScreen} from './result/ReviewSummaryScreen';
import {SprintResultScreen} from './result/SprintResultScreen';
import {AboutScreen} from './settings/AboutScreen';
import {SettingsScreen} from './settings/SettingsScreen';
import {StatsScreen} from './stats/StatsScreen';
import {TechniqueScreen} from './technique/TechniqueScreen';

const Stack = createNativeStackNavigator<Routes>();

const layOutScreen = ({children}: PropsWithChildren) => (
  <CoveredLook>{children}</CoveredLook>
);

export function Navigator() {
  const {palette, isStill} = useLook();
  const onStateChange = useInterstitials();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: palette.skyTop},
    }),
    [palette],
  );

  // Metro loads a module when it is first named, which getComponent puts off.
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onStateChange={onStateChange}>
      <Stack.Navigator
        screenLayout={layOutScreen}
        screenOptions={{
          headerShown: false,
          animation: isStill ? 'none' : 'default',
        }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Technique" getComponent={() => TechniqueScreen} />
        <Stack.Screen name="Learn" getComponent={() => LearnScreen} />
        <Stack.Screen name="Why" getComponent={() => WhyScreen} />
        <Stack.Screen name="Working" getComponent={() => WorkingScreen} />
        <Stack.Screen name="MySum" getComponent={() => MySumScreen} />
        <Stack.Screen name="Practise" getComponent={() => PractiseScreen} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
        <Stack.Screen
          name="ReviewSummary"
          getComponent={() => ReviewSummaryScreen}
        />
        <Stack.Group screenOptions={{gestureEnabled: false}}>
          <Stack.Screen name="Test" getComponent={() => TestScreen} />
          <Stack.Screen name="Daily" getComponent={() => DailyScreen} />
          <Stack.Screen name="Sprint" getComponent={() => SprintScreen} />
        </Stack.Group>
        <Stack.Screen name="Result" getComponent={() => ResultScreen} />
        <Stack.Screen name="Sprints" getComponent={() => SprintsScreen} />
        <Stack.Screen
          name="SprintResult"
          getComponent={() => SprintResultScreen}
        />
        <Stack.Screen name="Stats" getComponent={() => StatsScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
