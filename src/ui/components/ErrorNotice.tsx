import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {Notice} from './Notice';
import {useAnnouncement} from './useAnnouncement';

/** The failure of a screen's action. It renders nothing without a `message`. */
export function ErrorNotice({message}: {message: string | undefined}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert">
      <Notice icon={CircleAlert} tone="coral" message={message} />
    </View>
  );
}
