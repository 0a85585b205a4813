import {useTheme} from '../theme';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** An inline error. It renders nothing without a `message`. */
export function ErrorText({message}: {message: string | undefined}) {
  const {tw} = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="coral-text" style={tw`px-1`}>
      {message}
    </Text>
  );
}
