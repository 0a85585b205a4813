export {createPronouncer, type Pronouncer} from './pronouncer';
