export {type ColorName, type Colors, getColors} from './tailwindConfig';
export {ThemeProvider, useTheme} from './ThemeProvider';
export {type Tone, TONES} from './tones';
