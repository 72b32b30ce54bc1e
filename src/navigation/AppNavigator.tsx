import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useCallback, useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useAppSelector} from '../hooks/useStore';
import {selectIsRinging} from '../redux/selectors/alarmSelectors';
import {AboutScreen} from '../screens/About/AboutScreen';
import {AlarmEditorScreen} from '../screens/AlarmEditor/AlarmEditorScreen';
import {AlarmsScreen} from '../screens/Alarms/AlarmsScreen';
import {BreatheScreen} from '../screens/Breathe/BreatheScreen';
import {CategoryScreen} from '../screens/Category/CategoryScreen';
import {ClockScreen} from '../screens/Clock/ClockScreen';
import {FocusScreen} from '../screens/Focus/FocusScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {MixerScreen} from '../screens/Mixer/MixerScreen';
import {MonitorScreen} from '../screens/Monitor/MonitorScreen';
import {PostcardScreen} from '../screens/Postcard/PostcardScreen';
import {PostcardGalleryScreen} from '../screens/PostcardGallery/PostcardGalleryScreen';
import {RingingScreen} from '../screens/Ringing/RingingScreen';
import {SavedPostcardScreen} from '../screens/SavedPostcard/SavedPostcardScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {useTheme} from '../theme/ThemeContext';
import type {RouteParams} from './routes';

const Stack = createStackNavigator<RouteParams>();

const FULL_SCREEN_OPTIONS = {animation: 'fade', gestureEnabled: false} as const;

export function AppNavigator() {
  const {isDark, backgroundGradient} = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const isRinging = useAppSelector(selectIsRinging);
  const isMotionReduced = useReducedMotion();

  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      dark: isDark,
      colors: {...DarkTheme.colors, background: backgroundGradient[0]},
    }),
    [isDark, backgroundGradient],
  );

  // The route exists only while ringing, so the navigator removes it when that ends.
  const showRingingScreen = useCallback(() => {
    if (isRinging && navigationRef.isReady()) {
      navigationRef.navigate('Ringing');
    }
  }, [isRinging, navigationRef]);
  useEffect(showRingingScreen, [showRingingScreen]);

  // With Metro's inline requires, `getComponent` loads each screen when it first opens.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={showRingingScreen}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Category" getComponent={() => CategoryScreen} />
        <Stack.Screen name="Mixer" getComponent={() => MixerScreen} />
        <Stack.Screen
          name="Clock"
          getComponent={() => ClockScreen}
          options={{...FULL_SCREEN_OPTIONS, autoHideHomeIndicator: true}}
        />
        <Stack.Screen name="Breathe" getComponent={() => BreatheScreen} />
        <Stack.Screen name="Focus" getComponent={() => FocusScreen} />
        <Stack.Screen name="Postcard" getComponent={() => PostcardScreen} />
        <Stack.Screen
          name="PostcardGallery"
          getComponent={() => PostcardGalleryScreen}
        />
        <Stack.Screen
          name="SavedPostcard"
          getComponent={() => SavedPostcardScreen}
        />
        <Stack.Screen name="Monitor" getComponent={() => MonitorScreen} />
        <Stack.Screen name="Alarms" getComponent={() => AlarmsScreen} />
        <Stack.Screen
          name="AlarmEditor"
          getComponent={() => AlarmEditorScreen}
        />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        {isRinging && (
          <Stack.Screen
            name="Ringing"
            getComponent={() => RingingScreen}
            options={FULL_SCREEN_OPTIONS}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
