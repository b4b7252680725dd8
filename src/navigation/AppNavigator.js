import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useOpenedFiles } from '../features/backup/useOpenedFiles';
import { dismissScreenToasts } from '../features/core/toastSlice';
import { useSystemLocale } from '../features/settings/useSystemLocale';
import { useAppTheme } from '../theme/theme';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 the back gesture starts anywhere on the screen, where it would compete with drags.
  fullScreenGestureEnabled: false,
};

const AppNavigator = () => {
  const { isDark, colors } = useAppTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
  const navigationRef = useNavigationContainerRef();

  const dispatch = useDispatch();
  const screenListeners = { focus: () => dispatch(dismissScreenToasts()) };

  useOpenedFiles(navigationRef);
  useSystemLocale();

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName="CompetitionList"
        screenOptions={SCREEN_OPTIONS}
        screenListeners={screenListeners}
      >
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
