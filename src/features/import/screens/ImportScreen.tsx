import {Screen} from '@ui/components';

export function ImportScreen() {
  return <Screen testID="import-screen" />;
}
