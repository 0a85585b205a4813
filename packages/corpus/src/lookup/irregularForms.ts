/** Each comma-separated group is a base form followed by its irregular inflections. */
const PARADIGMS = `
  arise arose arisen, awake awoke awoken, be am is are was were been being,
  bear bore borne born, beat beaten, become became, befall befell befallen,
  begin began begun, behold beheld, bend bent, beseech besought,
  bid bade bidden, bind bound, bite bit bitten, bleed bled, blow blew blown,
  break broke broken, breed bred, bring brought, build built, burn burnt,
  buy bought, catch caught, choose chose chosen, cling clung, come came,
  creep crept, deal dealt, dig dug, do does did done doing, draw drew drawn,
  dream dreamt, drink drank drunk, drive drove driven, dwell dwelt,
  eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought,
  find found, flee fled, fling flung, fly flew flown, forbid forbade forbidden,
  foresee foresaw foreseen, forget forgot forgotten, forgive forgave forgiven,
  forsake forsook forsaken, freeze froze frozen, get got gotten,
  give gave given, go goes went gone going, grind ground, grow grew grown,
  hang hung, have has had, hear heard, hide hid hidden, hold held, keep kept,
  kneel knelt, know knew known, lay laid, lead led, lean leant, leap leapt,
  learn learnt, leave left, lend lent, lie lay lain, light lit, lose lost,
  make made, mean meant, meet met, mislead misled, mistake mistook mistaken,
  overcome overcame, overhear overheard, overtake overtook overtaken, pay paid,
  prove proven, ride rode ridden, ring rang rung, rise rose risen, run ran,
  say said, see saw seen, seek sought, sell sold, send sent, sew sewn,
  shake shook shaken, shine shone, shoot shot, show shown,
  shrink shrank shrunk, sing sang sung, sink sank sunk, sit sat,
  slay slew slain, sleep slept, slide slid, sling slung, smell smelt,
  smite smote smitten, sneak snuck, sow sown, speak spoke spoken, speed sped,
  spell spelt, spend spent, spill spilt, spin spun, spit spat, spoil spoilt,
  spring sprang sprung, stand stood, steal stole stolen, stick stuck,
  sting stung, stink stank stunk, stride strode, strike struck stricken,
  string strung, strive strove striven, swear swore sworn, sweep swept,
  swell swollen, swim swam swum, swing swung, take took taken, teach taught,
  tear tore torn, tell told, think thought, throw threw thrown,
  tread trod trodden, undergo underwent undergone, understand understood,
  undertake undertook undertaken, undo undid undone, uphold upheld,
  wake woke woken, wear wore worn, weave wove woven, weep wept, win won,
  wind wound, withdraw withdrew withdrawn, withhold withheld,
  withstand withstood, wring wrung, write wrote written,

  analysis analyses, appendix appendices, bacterium bacteria, cactus cacti,
  child children, crisis crises, criterion criteria, foot feet, fungus fungi,
  goose geese, hypothesis hypotheses, index indices, louse lice, man men,
  matrix matrices, mouse mice, nucleus nuclei, ox oxen, phenomenon phenomena,
  stimulus stimuli, thesis theses, tooth teeth, woman women,

  bad worse worst, far farther farthest further furthest, good better best,
  little less least`;

const BASE_FORMS = new Map(
  PARADIGMS.split(',').flatMap(paradigm => {
    const [baseForm = '', ...forms] = paradigm.trim().split(' ');
    return forms.map(form => [form, baseForm] as const);
  }),
);

export function findIrregularBaseForms(form: string): string[] {
  const baseForm = BASE_FORMS.get(form);
  return baseForm ? [baseForm] : [];
}
