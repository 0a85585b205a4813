import type {ColorName} from './tailwindConfig';

/** Pairs of a fill and the color of the text and icons on it. */
export const TONES = {
  plain: {background: 'transparent', foreground: 'text'},
  neutral: {background: 'surface-muted', foreground: 'text-secondary'},
  primary: {background: 'primary', foreground: 'on-primary'},
  accent: {background: 'accent-soft', foreground: 'primary'},
  yellow: {background: 'yellow-soft', foreground: 'yellow-text'},
  coral: {background: 'coral-soft', foreground: 'coral-text'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof TONES;
