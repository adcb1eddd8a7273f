import helmet from '@fastify/helmet';
import createPlugin from 'fastify-plugin';

export default createPlugin(
  async function registerSecurityHeaders(server) {
    await server.register(helmet, {
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // react-native-web inserts its style sheet at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:'],
          // The browser's PDF viewer opens a downloaded invoice from a blob URL.
          frameSrc: ['blob:'],
          objectSrc: ['blob:'],
          baseUri: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'self'"],
        },
      },
    });
  },
  {name: 'securityHeaders'},
);
