export type {ColorName, Colors, ColorScheme} from './tailwindConfig';
export {ThemeProvider, useTheme} from './ThemeProvider';
export {type Tone, TONES} from './tones';
