import {Screen} from '@ui/components';

export function PhrasesScreen() {
  return <Screen testID="phrases-screen" />;
}
