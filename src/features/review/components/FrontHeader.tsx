import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tag, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

import {useReviewMode} from '../logic/useReviewMode';

interface Props {
  label: string;
  sourceTitle?: string | null;
  /** True if the Card has both fronts, between which its label then switches. */
  canSwitchMode: boolean;
}

export function FrontHeader({label, sourceTitle, canSwitchMode}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {otherMode, selectMode} = useReviewMode();
  return (
    <View style={tw`-mt-3 min-h-12 flex-row items-center gap-3`}>
      {canSwitchMode ? (
        <Touchable
          role="button"
          testID="switch-mode-button"
          aria-label={t(`switchTo.${otherMode}`)}
          style={tw`min-h-12 justify-center`}
          onPress={() => selectMode(otherMode)}
        >
          <Tag tone="accent" icon={ArrowLeftRight} label={label} />
        </Touchable>
      ) : (
        <Tag tone="accent" label={label} />
      )}
      <Text
        variant="caption"
        color="text-muted"
        numberOfLines={1}
        style={tw`flex-1 text-right`}
      >
        {sourceTitle}
      </Text>
    </View>
  );
}
