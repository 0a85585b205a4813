function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Precede a name, so they never end a sentence. Case-sensitive. */
export const TITLES = createWordSet(`
  Adm Capt Cmdr Col Cpl Det Dr DR dr Drs Fr Gen Gov Hon Insp Lt Maj Messrs Mlle
  Mme Mr MR mr Mrs MRS mrs Ms Mt Mx Pres Prof Pvt Rep Reps Rev Sen Sens Sgt Supt
`);

/** Introduce the words after them, so they never end a sentence. */
export const CONNECTIVE_ABBREVIATIONS = createWordSet(`
  a.k.a cf e.g eg esp excl i.e ie incl n.b p.p.s p.s ps v viz vs
`);

/** Abbreviations only before a number: "No. 5", but "She said no." */
export const NUMBER_ABBREVIATIONS = createWordSet(`
  apt art ca ch chap eq est ex ext fig figs n° nº no nos op para pop pp ref rm
  sec sect ste tel ver vol vols
`);

/**
 * May also end a sentence. A lowercase entry matches in any case. A capitalized
 * entry is an ordinary word in lowercase ("sat", "ill").
 */
export const ABBREVIATIONS = createWordSet(`
  adj adv al approx assn assoc asst ave avg bldg blvd bros co conj corp dept ed
  eds esq etc ft govt hr hrs ibid inc intl jr lb lbs ltd min mins misc ms mt oz
  pl prep pron pt pvt rd sb sq sr st sth tbsp tsp univ vi vt yd yr yrs
  jan feb Mar apr jun jul aug sep sept oct nov dec
  mon tue tues Wed thu thur thurs fri Sat Sun
  Ala Ariz Calif Colo Conn Fla Ga Ill Ky Mass Md Mich Minn Okla Pa Tenn Va Wash
`);

/** Words that are capitalized only at the start of a sentence, and "I". */
export const SENTENCE_STARTERS = createWordSet(`
  A About According After Again All Also Although An And Another Any Anyway Are
  As At Because Before Besides Both But By Can Could Despite Did Do Does
  During Each Even Every Everybody Everyone Everything Few Finally For From Had
  Has Have He Her Here His How However I If In Instead Is It Its Just Later Let
  Many Maybe Meanwhile More Most Much My Neither Never No Nobody None Nor Not
  Nothing Now Of Oh On Once One Only Or Other Others Our People Perhaps Please
  Several She Should Since So Some Someone Something Sometimes Soon Still Such
  Thank Thanks That The Their Then There Therefore These They This Those Though
  Thus To Today Tomorrow Unfortunately Unless Until Was We Were What When Where
  Which While Who Why With Without Would Yes Yesterday Yet You Your
`);

export const REPORTING_VERBS = createWordSet(`
  added answered asked asks begged called continued cried cries demanded echoed
  exclaimed gasped inquired insisted murmured muttered repeated replied replies
  roared said says screamed shouted shouts snapped thought whispered wondered
  yelled
`);
