// Hermes lacks crypto.getRandomValues (for uuid), Intl.PluralRules (for
// i18next) and TextDecoder (for jschardet).
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {TextDecoder} from '@exodus/bytes/encoding.js';

// Unconditional, because jschardet needs GB18030 and Big5 as well as UTF-8.
Object.assign(globalThis, {TextDecoder});
