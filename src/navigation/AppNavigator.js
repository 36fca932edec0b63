import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {MatterHome} from 'components/MatterHome/MatterHome';
import {Startup} from 'components/Startup/Startup';
import {selectMatterId} from 'store/matter/selectors';
import {selectWorkspace} from 'store/workspace/slice';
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
  if (status === 'ready' && matterId) {
    return {[Routes.MATTER_HOME]: MatterHome};
  }
  return {[Routes.STARTUP]: Startup};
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
