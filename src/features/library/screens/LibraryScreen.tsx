import {Screen} from '@ui/components';

export function LibraryScreen() {
  return <Screen testID="library-screen" />;
}
