import about from './about.json';
import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import dictionaries from './dictionaries.json';
import exporting from './export.json';
import importing from './import.json';
import incoming from './incoming.json';
import legal from './legal.json';
import library from './library.json';
import lookup from './lookup.json';
import network from './network.json';
import pdf from './pdf.json';
import phrases from './phrases.json';
import playback from './playback.json';
import player from './player.json';
import podcasts from './podcasts.json';
import reader from './reader.json';
import reminder from './reminder.json';
import review from './review.json';
import settings from './settings.json';
import sourceDetail from './sourceDetail.json';
import sourceFile from './sourceFile.json';
import stats from './stats.json';
import transcript from './transcript.json';
import transcription from './transcription.json';
import translation from './translation.json';
import wordLists from './wordLists.json';

export const en = {
  about,
  auth,
  billing,
  common,
  dictionaries,
  export: exporting,
  import: importing,
  incoming,
  legal,
  library,
  lookup,
  network,
  pdf,
  phrases,
  playback,
  player,
  podcasts,
  reader,
  reminder,
  review,
  settings,
  sourceDetail,
  sourceFile,
  stats,
  transcript,
  transcription,
  translation,
  wordLists,
};
