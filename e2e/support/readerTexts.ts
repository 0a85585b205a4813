import {SAMPLE_TEXT} from './sampleText';

/** Returns paragraphs of five sentences. The sentence at index 7 begins with "Entry7". */
export function createNumberedText(firstIndex: number, sentenceCount: number) {
  return Array.from({length: sentenceCount}, (_, offset) => {
    const separator = offset % 5 === 4 ? '\n\n' : ' ';
    return `Entry${firstIndex + offset} says that the harbor stayed calm until the boats returned.${separator}`;
  }).join('');
}

export const CHAPTERS_TEXT = [
  'Chapter 1',
  SAMPLE_TEXT,
  createNumberedText(100, 5),
  'Chapter 2',
  createNumberedText(200, 15),
  'Chapter 3',
  createNumberedText(300, 15),
].join('\n\n');

export const BILINGUAL_TEXT = [
  'The ferry set off before dawn, and nobody spoke.',
  '渡轮在黎明前出发，没有人说话。',
  'Little by little the fog cleared up over the bay.',
  '海湾上的雾渐渐散去。',
  'We caught sight of the island at last.',
  '我们终于望见了那座岛。',
].join('\n\n');
