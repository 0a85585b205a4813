import {Screen} from '@ui/components';

export function ReaderScreen() {
  return <Screen testID="reader-screen" />;
}
