import {createViteConfig} from '../web/createViteConfig.mjs';
import {API_PORT, APP_PORT} from './ports.js';

export default ({command}) => ({
  ...createViteConfig({
    command,
    root: 'dev/app',
    outputDirectory: '../../dist/dev',
  }),
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: APP_PORT,
    strictPort: true,
    // As in production, / redirects to the app under /app/, and every other path is the API.
    proxy: {'^/(?!app/|$)': {target: `http://127.0.0.1:${API_PORT}`, ws: true}},
  },
});
