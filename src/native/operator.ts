import Config from 'react-native-config';

import type {Platform} from '@core/platform';

function readSetting(name: 'OPERATOR_NAME' | 'OPERATOR_EMAIL'): string {
  const value = Config[name]?.trim();
  if (!value && !__DEV__) {
    throw new Error(`${name} in .env.production must not be empty`);
  }
  return value || name;
}

/** A debug build shows the name of each missing setting. */
export function getOperator(): Platform['operator'] {
  return {
    name: readSetting('OPERATOR_NAME'),
    email: readSetting('OPERATOR_EMAIL'),
  };
}
