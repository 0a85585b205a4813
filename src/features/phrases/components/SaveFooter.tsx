import {useMutation} from '@tanstack/react-query';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, ScreenFooter, useScaledWindowSize} from '@ui/components';
import {showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {addToReviewNow, type PhraseDetail, savePhrase} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

/** In a narrower window, at font scale 1, two labels need the icons' room. */
const MIN_WIDTH_FOR_ICONS = 370;

export function canAddToReview({card}: PhraseDetail): boolean {
  return !card || (card.schedule.state === 'new' && !card.isPrioritized);
}

/** The actions that give a Phrase its Card, or move a new Card to the front of the queue. */
export function SaveFooter({phrase}: {phrase: PhraseDetail}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['phrases', 'common']);
  const {platform} = useServices();
  const {database} = useAccount();
  const hasIcons = useScaledWindowSize().width >= MIN_WIDTH_FOR_ICONS;
  const saving = useMutation({
    async mutationFn({isPrioritized}: {isPrioritized: boolean}) {
      const storePhrase = isPrioritized ? addToReviewNow : savePhrase;
      await storePhrase(database, phrase, Date.now());
      platform.haptics.trigger('success');
      showSnackbar({
        message: t(isPrioritized ? 'detail.addedToReview' : 'detail.saved'),
      });
    },
  });
  return (
    <ScreenFooter>
      <View style={tw`flex-row gap-2.5`}>
        {!phrase.card && (
          <Button
            variant="outline"
            icon={hasIcons ? BookmarkPlus : undefined}
            label={t('common:save')}
            onPress={() => saving.mutate({isPrioritized: false})}
          />
        )}
        <Button
          icon={hasIcons ? Zap : undefined}
          label={t('detail.addToReview')}
          style={tw`flex-1 px-3`}
          onPress={() => saving.mutate({isPrioritized: true})}
        />
      </View>
    </ScreenFooter>
  );
}
