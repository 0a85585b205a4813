export {IncomingShareHost} from './components/IncomingShareHost';
