export {findTokenAt, type Token, tokenize} from './tokenize';
