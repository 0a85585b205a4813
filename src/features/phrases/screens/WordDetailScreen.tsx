import {Screen} from '@ui/components';

export function WordDetailScreen() {
  return <Screen testID="word-detail-screen" />;
}
