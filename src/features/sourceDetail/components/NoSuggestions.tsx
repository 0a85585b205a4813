import {useNavigation} from '@react-navigation/native';
import Captions from 'lucide-react-native/icons/captions';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, IconBadge} from '@ui/components';
import {isMediaSource, type Source} from '@core/corpus';
import {useSessionState} from '@core/services';

const APPEARANCES = {
  done: {icon: CheckCheck, tone: 'accent'},
  pending: {icon: Sparkles, tone: 'accent'},
  failed: {icon: CircleAlert, tone: 'coral'},
  noSubtitles: {icon: Captions, tone: 'yellow'},
  noText: {icon: ScanText, tone: 'yellow'},
} as const;

function getReason(source: Source): keyof typeof APPEARANCES {
  if (source.status === 'failed' || source.isRefused) {
    return 'failed';
  }
  if (source.status !== 'ready' || source.isDownloading) {
    return 'pending';
  }
  if (source.sentenceCount === 0) {
    return isMediaSource(source) ? 'noSubtitles' : 'noText';
  }
  return 'done';
}

/** Says why a Source has no suggestions, and what to do next. */
export function NoSuggestions({source}: {source: Source}) {
  const {t} = useTranslation(['sourceDetail', 'library', 'phrases']);
  const navigation = useNavigation();
  const isGuest = useSessionState().status === 'guest';
  const reason = getReason(source);
  return (
    <EmptyState
      illustration={<IconBadge {...APPEARANCES[reason]} size="large" />}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
    >
      {reason === 'pending' && isGuest && (
        <Button
          variant="secondary"
          label={t('phrases:pending.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {reason === 'noSubtitles' && (
        <Button
          variant="secondary"
          label={t('library:source.addSubtitles')}
          onPress={() =>
            navigation.navigate('Subtitles', {sourceId: source.id})
          }
        />
      )}
    </EmptyState>
  );
}
