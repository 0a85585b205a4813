export {compareAnswer} from './compareAnswer';
