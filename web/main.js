/** Browser entry point. */
import './configureZod';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {browserAdapters} from './adapters/browserAdapters';
import './styles.css';

createRoot(document.getElementById('root')).render(
  <App adapters={browserAdapters} apiBaseUrl={location.origin} />,
);
