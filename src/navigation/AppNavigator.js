import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {Download} from 'components/Download/Download';
import {MatterHome} from 'components/MatterHome/MatterHome';
import {Matters} from 'components/Matters/Matters';
import {Notices} from 'components/Settings/Notices';
import {Settings} from 'components/Settings/Settings';
import {Startup} from 'components/Startup/Startup';
import {Welcome} from 'components/Welcome/Welcome';
import {selectMatterId} from 'store/matter/selectors';
import {selectIsGuest, selectWorkspace} from 'store/workspace/slice';
import {colors} from 'theme/colors';
import {Routes} from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  contentStyle: {backgroundColor: colors.canvas},
};

/** The store decides which screens exist, so no navigation state can lead into a closed matter. */
function useAvailableScreens() {
  const {status} = useSelector(selectWorkspace);
  const matterId = useSelector(selectMatterId);
  const isGuest = useSelector(selectIsGuest);
  if (status !== 'ready') {
    return {[Routes.STARTUP]: Startup};
  }
  if (matterId) {
    return {[Routes.MATTER_HOME]: MatterHome};
  }
  if (isGuest) {
    return {[Routes.WELCOME]: Welcome};
  }
  return {
    [Routes.MATTERS]: Matters,
    [Routes.DOWNLOAD]: Download,
    [Routes.SETTINGS]: Settings,
    [Routes.NOTICES]: Notices,
  };
}

export function AppNavigator() {
  const screens = useAvailableScreens();
  return (
    <NavigationContainer documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen component={component} key={name} name={name} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
