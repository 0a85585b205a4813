import type {TextStyle} from './shaping';

export const STYLES = {
  title: {typeface: 'display', size: 22, color: 'text'},
  subtitle: {typeface: 'sans', size: 9, color: 'text-muted'},
  margin: {typeface: 'sans', size: 8, color: 'text-muted'},
  pageNumber: {typeface: 'display', size: 9, color: 'primary'},
  entryNumber: {typeface: 'sans', size: 7, color: 'text-muted'},
  headword: {typeface: 'display', size: 12, color: 'primary'},
  snippet: {typeface: 'serif', size: 10, color: 'primary'},
  pronunciation: {typeface: 'sans', size: 9, color: 'text-secondary'},
  partOfSpeech: {typeface: 'serifItalic', size: 9.5, color: 'primary'},
  definition: {typeface: 'sans', size: 9.5, color: 'text'},
  sentence: {typeface: 'serif', size: 9, color: 'text'},
  markedPhrase: {
    typeface: 'serifBold',
    size: 9,
    color: 'text',
    isHighlighted: true,
  },
  note: {typeface: 'sans', size: 8.5, color: 'text-secondary'},
  noteLabel: {typeface: 'sans', size: 8.5, color: 'primary'},
  source: {typeface: 'serifItalic', size: 7.5, color: 'text-muted'},
} satisfies Record<string, TextStyle>;
