import {useMutation} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {Notice} from '@ui/components';
import {useTheme} from '@ui/theme';
import {confirmTimings, type Source} from '@core/corpus';
import {useAccount} from '@core/services';

import {usePlayerContext} from '../logic/playerContext';

/** The most pressing reason why playback fails or does not match the transcript. */
export function PlayerNotice({
  source,
  hasFile,
}: {
  source: Source;
  hasFile: boolean;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['player', 'common']);
  const {database} = useAccount();
  const {player, sentences} = usePlayerContext();
  const hasFailed = useStore(player.statusStore, status => status.hasFailed);
  const confirmation = useMutation({
    mutationFn: () => confirmTimings(database, source.id),
  });

  function getNotice(): ComponentProps<typeof Notice> | null {
    if (!hasFile) {
      return {icon: WifiOff, message: t('notice.offline')};
    }
    if (hasFailed) {
      return {
        icon: CircleAlert,
        tone: 'coral',
        message: t(
          source.cacheState === 'cached'
            ? 'notice.fileFailed'
            : 'notice.streamFailed',
        ),
        action: {label: t('common:retry'), onPress: player.play},
      };
    }
    if (source.areTimingsStale && sentences.length > 0) {
      return {
        icon: TimerOff,
        message: t('notice.staleTimings'),
        action: {
          label: t('notice.confirmTimings'),
          onPress: confirmation.mutate,
        },
      };
    }
    return null;
  }

  const notice = getNotice();
  return (
    notice && (
      <View role="alert" style={tw`p-2`}>
        <Notice {...notice} />
      </View>
    )
  );
}
