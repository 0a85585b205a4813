export {
  checkClozeAnswer,
  type ClozeAnswer,
  type ClozeResult,
  isFormOf,
} from './checkClozeAnswer';
export {compareAnswer} from './compareAnswer';
export {spellCardinal} from './numberSpellings';
