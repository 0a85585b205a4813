import {Screen} from '@ui/components';

export function ReviewSessionScreen() {
  return <Screen testID="review-session-screen" />;
}
