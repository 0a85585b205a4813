import {Screen} from '@ui/components';

export function PasteTextScreen() {
  return <Screen testID="paste-text-screen" />;
}
