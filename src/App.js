import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {OverlayHost} from 'common/Overlay/OverlayHost';
import {WindowLayoutProvider} from 'common/WindowLayout/WindowLayoutProvider';
import {AccountDialogs} from 'components/Account/AccountDialogs';
import {AppStatusBar} from 'components/AppStatusBar/AppStatusBar';
import {ImportDialogs} from 'components/Import/ImportDialogs';
import {LicenceCheck} from 'components/Licence/LicenceCheck';
import {LicenceDialogs} from 'components/Licence/LicenceDialogs';
import {LockGate} from 'components/Lock/LockGate';
import {DeleteMatterDialog} from 'components/Matters/DeleteMatterDialog';
import {SharingDialog} from 'components/Sharing/SharingDialog';
import {ToastHost} from 'components/ToastHost/ToastHost';
import {ServicesContext} from 'hooks/useServices';
import {AppNavigator} from 'navigation/AppNavigator';
import {prioritizeDisplay} from 'store/presentation/prioritizeDisplay';

/** The entry point creates `services`, and `store` from them with `createStore`. */
export function App({services, store}) {
  const [reactStore] = useState(() => prioritizeDisplay(store));
  const [queryClient] = useState(() => new QueryClient());
  return (
    <ServicesContext value={services}>
      <StoreProvider store={reactStore}>
        <QueryClientProvider client={queryClient}>
          <LicenceCheck />
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <WindowLayoutProvider>
                <LockGate>
                  <OverlayHost>
                    <AppNavigator />
                    <ImportDialogs />
                    <DeleteMatterDialog />
                    <SharingDialog />
                    <LicenceDialogs />
                    <AccountDialogs />
                  </OverlayHost>
                  <ToastHost />
                </LockGate>
                <AppStatusBar />
              </WindowLayoutProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
