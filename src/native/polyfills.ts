// Hermes lacks crypto.getRandomValues (for uuid), Intl.PluralRules (for
// i18next), TextDecoder (for jschardet) and structuredClone (for fontkit).
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {TextDecoder} from '@exodus/bytes/encoding.js';
import structuredClone from '@ungap/structured-clone';

// Unconditional, because jschardet needs GB18030 and Big5 as well as UTF-8.
Object.assign(globalThis, {TextDecoder, structuredClone});
