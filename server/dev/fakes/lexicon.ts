import {createHash} from 'node:crypto';
import {devNull} from 'node:os';

import {
  createFormRecord,
  type FormLexicon,
} from '../../src/extraction/tagging/formRecord';
import type {Lexicon, LexiconEntry} from '../../src/lexicon/types';

type FakeEntry = Pick<LexiconEntry, 'lemma'> & Partial<LexiconEntry>;

function completeEntry(entry: FakeEntry): LexiconEntry {
  return {
    headword: entry.lemma,
    kind: entry.lemma.includes(' ') ? 'expression' : 'word',
    reading: null,
    sensesZh: [],
    sensesEn: [],
    frequencyRank: null,
    examTags: [],
    collinsStars: 0,
    isOxfordCore: false,
    isInWordNet: false,
    isProperName: false,
    isTechnical: false,
    level: null,
    register: null,
    tagCounts: {},
    ...entry,
  };
}

/** Has only `fakeEntries`, and a core file of a version that no phone downloads. */
export function createFakeLexicon(fakeEntries: FakeEntry[] = []): Lexicon {
  const entries = fakeEntries.map(completeEntry);
  const reader: FormLexicon = {
    findEntry: lemma => entries.find(entry => entry.lemma === lemma) ?? null,
    findBaseForms: () => [],
    findWordSenses: () => [],
    findWordId: () => null,
  };
  return {
    ...reader,
    listInflections: () => [],
    findPatterns: () => [],
    getFormTable: () => ({
      findFormRecord: () => null,
      computeFormRecord: form => createFormRecord(reader, form),
    }),
    getRuleTable: () => ({
      index: {
        rowStarts: [0],
        partnerIds: [],
        maxPartnerOffsets: [],
        secondAnchorIds: [],
        maxSecondAnchorDistances: [],
        patternIds: [],
      },
      readRule(patternId) {
        throw new Error(`The fake lexicon has no patternId ${patternId}`);
      },
    }),
    coreFile: {
      filePath: devNull,
      manifest: {
        version: 0,
        size: 0,
        sha256: createHash('sha256').digest('hex'),
      },
    },
    close() {},
  };
}
