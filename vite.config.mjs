import {compression} from 'vite-plugin-compression2';
import {VitePWA} from 'vite-plugin-pwa';
import {createViteConfig} from './web/createViteConfig.mjs';

const BRAND_COLOR = '#10375C';

const serviceWorkerPlugin = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: 'script-defer',
  manifest: {
    name: 'Curashift',
    short_name: 'Curashift',
    theme_color: BRAND_COLOR,
    background_color: BRAND_COLOR,
    icons: [192, 512].map(size => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,ttf,svg}'],
    maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
    clientsClaim: true,
    skipWaiting: true,
  },
});

export default ({command}) =>
  createViteConfig({
    command,
    root: 'web',
    outputDirectory: '../dist/web',
    plugins: [
      serviceWorkerPlugin,
      compression({algorithms: ['gzip'], include: /\.(?:html|js|css|ttf)$/}),
    ],
  });
