import {FlashList} from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Pill} from '@ui/components';
import {useTheme} from '@ui/theme';

import {usePlayerContext} from '../logic/playerContext';
import {useFollowing} from '../logic/useFollowing';
import {TranscriptRow} from './TranscriptRow';

export const Transcript = memo(function TranscriptList() {
  const {tw} = useTheme();
  const {t} = useTranslation('player');
  const {player, sentences} = usePlayerContext();
  const {listRef, listProps, isFollowing, setIsFollowing, resumeFollowing} =
    useFollowing(player);

  return (
    <View testID="transcript" style={tw`flex-1`}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={sentences}
        keyExtractor={sentence => sentence.id}
        contentContainerStyle={tw`pb-14 pt-2`}
        renderItem={({item, index}) => (
          <TranscriptRow
            sentence={item}
            index={index}
            onFollowingChange={setIsFollowing}
          />
        )}
      />
      {!isFollowing && (
        <Pill
          isSelected
          aria-selected={undefined}
          icon={LocateFixed}
          label={t('returnToCurrent')}
          style={tw`absolute bottom-1 self-center`}
          onPress={resumeFollowing}
        />
      )}
    </View>
  );
});
