import {compression} from 'vite-plugin-compression2';
import {VitePWA} from 'vite-plugin-pwa';
import {BASE_PATH, createViteConfig} from './web/createViteConfig.mjs';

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

/** Starts the font downloads together with the script's, instead of after the first render. */
const fontPreloadPlugin = {
  name: 'preload-fonts',
  apply: 'build',
  transformIndexHtml: (_, {bundle}) =>
    Object.keys(bundle)
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => ({
        tag: 'link',
        injectTo: 'head',
        attrs: {
          rel: 'preload',
          as: 'font',
          crossorigin: true,
          href: BASE_PATH + fileName,
        },
      })),
};

/**
 * Emits one classic script instead of a module. Chromium keeps the compiled code of a classic
 * script that a service worker precaches, whereas it compiles a module again at every start.
 */
const classicScriptPlugin = {
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      cssCodeSplit: false,
      modulePreload: false,
      rolldownOptions: {output: {format: 'iife', strict: true}},
    },
  }),
  transformIndexHtml: html => html.replace('type="module"', 'defer'),
};

export default ({command}) =>
  createViteConfig({
    command,
    root: 'web',
    outputDirectory: '../dist/web',
    plugins: [
      classicScriptPlugin,
      fontPreloadPlugin,
      serviceWorkerPlugin,
      compression({algorithms: ['gzip'], include: /\.(?:html|js|css|ttf)$/}),
    ],
  });
