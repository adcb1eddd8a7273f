/** Phone entry point. */
import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {createPhoneAdapters} from '~native/createPhoneAdapters';
import {name as appName} from './app.json';
import App from './src/App';

const apiBaseUrl = Config.API_URL.replace(/\/$/, '');
const adapters = createPhoneAdapters(apiBaseUrl);

const PhoneApp = () => <App adapters={adapters} apiBaseUrl={apiBaseUrl} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
