import {Screen} from '@ui/components';

export function EditPhraseScreen() {
  return <Screen testID="edit-phrase-screen" />;
}
