export const SAMPLE_TITLE = 'The Corner Bakery';

/** Three model-written paragraphs with phrasal verbs, idioms and rare words. */
export const SAMPLE_TEXT = [
  'Mara came across the old bakery on a rainy afternoon. The owner had run out of money, and he was about to give up. A bank had offered her a steady job that week, but she turned the offer down.',
  'At first her friends were skeptical. The ovens broke down twice, and a well-known supplier let her down. She was meticulous, though, and little by little she figured out how to make ends meet.',
  'By spring the neighbors were looking forward to her bread every morning. Nobody had thought that she could pull it off. When people ask for her secret, she tells them never to give up.',
].join('\n\n');
