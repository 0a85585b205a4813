import {parseProductionConfig} from './config';
import {startServer} from './server';
import {waitForShutdownSignal} from './shutdown';

const server = await startServer(parseProductionConfig(process.env));
const {logger} = server.dependencies;
logger.info({url: server.url}, 'Server ready');

const signal = await waitForShutdownSignal();
logger.info({signal}, 'Shutting down');
await server.close();
