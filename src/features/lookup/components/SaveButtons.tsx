import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Icon, type IconComponent, Text} from '@ui/components';
import {type Tone, TONES, useTheme} from '@ui/theme';
import {addToReviewNow, type ContextMeaning, savePhrase} from '@core/corpus';

import {useCompactLayout} from '../logic/sheetLayout';
import type {Entry} from '../logic/useEntry';
import {useSaveEntry} from '../logic/useSaveEntry';

interface DoneStatusProps {
  testID: string;
  label: string;
  icon?: IconComponent;
  tone: Tone;
  classes?: string;
}

function DoneStatus({
  testID,
  label,
  icon,
  tone,
  classes = '',
}: DoneStatusProps) {
  const {tw} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View
      role="status"
      testID={testID}
      style={tw`min-h-13 flex-row items-center justify-center gap-2 rounded-full bg-${background} px-4 py-2 ${classes}`}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant="subheading"
        color={foreground}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </View>
  );
}

interface Props {
  entry: Entry;
  meaning: ContextMeaning | undefined;
}

export function SaveButtons({entry, meaning}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['lookup', 'common']);
  const {isNarrow} = useCompactLayout();
  const context = isNarrow ? 'short' : undefined;
  const saving = useSaveEntry(savePhrase, entry, meaning);
  const prioritizing = useSaveEntry(addToReviewNow, entry, meaning);
  const getIcon = (icon: IconComponent) => (isNarrow ? undefined : icon);

  return (
    <View style={tw`flex-row gap-2.5`}>
      {entry.isSaved ? (
        <DoneStatus
          testID="lookup-saved"
          label={t('saved')}
          icon={getIcon(BookmarkCheck)}
          tone="yellow"
        />
      ) : (
        <Button
          testID="lookup-save-button"
          variant="outline"
          label={t('common:save')}
          icon={getIcon(BookmarkPlus)}
          onPress={() => saving.mutate(t('saved'))}
        />
      )}
      {entry.phrase?.card?.isPrioritized ? (
        <DoneStatus
          testID="lookup-added"
          label={t('addedToReview', {context})}
          icon={getIcon(Check)}
          tone="accent"
          classes="flex-1"
        />
      ) : (
        <Button
          testID="lookup-review-button"
          label={t('addToReview', {context})}
          icon={getIcon(Zap)}
          style={tw`flex-1 px-2`}
          onPress={() => prioritizing.mutate(t('addedToReview'))}
        />
      )}
    </View>
  );
}
