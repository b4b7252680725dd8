import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import accountsRoutes from '../features/accounts/accountsRoutes';
import backupRoutes from '../features/backup/backupRoutes';
import { useOpenedFiles } from '../features/backup/useOpenedFiles';
import carRoutes from '../features/car/carRoutes';
import competitionRoutes from '../features/competition/competitionRoutes';
import groupRoutes from '../features/group/groupRoutes';
import hubRoutes from '../features/hub/hubRoutes';
import messageRoutes from '../features/message/messageRoutes';
import pairingRoutes from '../features/pairing/pairingRoutes';
import participantRoutes from '../features/participant/participantRoutes';
import prizeRoutes from '../features/prize/prizeRoutes';
import receptionRoutes from '../features/reception/receptionRoutes';
import rosterRoutes from '../features/roster/rosterRoutes';
import runSheetRoutes from '../features/runSheet/runSheetRoutes';
import settingsRoutes from '../features/settings/settingsRoutes';
import { useSystemLanguage } from '../features/settings/useSystemLanguage';
import taskRoutes from '../features/task/taskRoutes';
import { useAppTheme } from '../theme/theme';

const Stack = createNativeStackNavigator();

const ROUTES = {
  ...accountsRoutes,
  ...backupRoutes,
  ...carRoutes,
  ...competitionRoutes,
  ...groupRoutes,
  ...hubRoutes,
  ...messageRoutes,
  ...pairingRoutes,
  ...participantRoutes,
  ...prizeRoutes,
  ...receptionRoutes,
  ...rosterRoutes,
  ...runSheetRoutes,
  ...settingsRoutes,
  ...taskRoutes,
};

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

  useOpenedFiles(navigationRef);
  useSystemLanguage();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName="CompetitionList" screenOptions={SCREEN_OPTIONS}>
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
