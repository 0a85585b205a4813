import {Screen} from '@ui/components';

export function ReviewScreen() {
  return <Screen testID="review-screen" />;
}
