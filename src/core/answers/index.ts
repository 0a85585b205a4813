export {checkClozeAnswer, type ClozeAnswer, isFormOf} from './checkClozeAnswer';
export {compareAnswer} from './compareAnswer';
export {spellCardinal} from './numberSpellings';
