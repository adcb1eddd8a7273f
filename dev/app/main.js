/** Dev entry point of the app: the browser adapters, two fakes and the toolbar. */
import {createRoot} from 'react-dom/client';
import App from '../../src/App';
import {browserAdapters} from '../../web/adapters/browserAdapters';
import '../../web/styles.css';
import {createFakeCalendar} from './createFakeCalendar';
import {createFakeNetwork} from './createFakeNetwork';
import DevToolbar from './DevToolbar';
import './toolbar.css';

const adapters = {
  ...browserAdapters,
  calendar: createFakeCalendar(),
  network: createFakeNetwork(browserAdapters.network),
};

createRoot(document.getElementById('root')).render(
  <App adapters={adapters} apiBaseUrl={location.origin}>
    <DevToolbar />
  </App>,
);
