import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ToastHost from '~components/Common/ToastHost';
import {AdaptersContext} from '~context/AdaptersContext';
import {ConnectionProvider} from '~context/ConnectionContext';
import {ToastProvider} from '~context/ToastContext';
import SessionRoot from '~routes/SessionRoot';
import {useIsWide} from '~utils/useIsWide';

/**
 * The root of the app on every platform.
 *
 * Props:
 * - adapters: the device adapters of the entry point
 * - apiBaseUrl: the server's origin
 * - children: mounted below the screens, with access to the session
 */
const App = ({adapters, apiBaseUrl, children}) => (
  <AdaptersContext value={adapters}>
    <SafeAreaProvider>
      <StatusBar barStyle={useIsWide() ? 'dark-content' : 'light-content'} />
      <ConnectionProvider>
        <ToastProvider>
          <SessionRoot apiBaseUrl={apiBaseUrl}>{children}</SessionRoot>
          <ToastHost />
        </ToastProvider>
      </ConnectionProvider>
    </SafeAreaProvider>
  </AdaptersContext>
);

export default App;
