/** The child process of startServer: the real dev server, without sample data. */
import {startDevServer} from '../../../dev/server/startDevServer.js';

process.on('disconnect', () => process.exit());
process.send((await startDevServer()).url);
