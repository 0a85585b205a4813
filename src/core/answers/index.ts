export {compareAnswer} from './compareAnswer';
export {spellCardinal} from './numberSpellings';
