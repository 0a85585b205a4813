import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Slider, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {formatPercent} from '../logic/positions';

interface Props {
  /** From 0 to 1. */
  progress: number;
  getChapterTitle(progress: number): string | null;
  onSeek(progress: number): void;
}

/** A slider that names the chapter under its thumb, above its parent, during a drag. */
export function ProgressSlider({progress, getChapterTitle, onSeek}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const [draggedProgress, setDraggedProgress] = useState<number | null>(null);
  const title =
    draggedProgress === null ? null : getChapterTitle(draggedProgress);

  return (
    <>
      <Slider
        value={progress}
        label={t('progress')}
        valueText={formatPercent(progress)}
        style={tw`mx-1.5 flex-1`}
        onValueChange={setDraggedProgress}
        onSlidingComplete={onSeek}
      />
      {draggedProgress !== null && (
        <View
          pointerEvents="none"
          style={tw`absolute inset-x-6 bottom-15 items-center`}
        >
          <View
            testID="seek-preview"
            style={tw`items-center rounded-md bg-text px-5 py-2.5`}
          >
            {title !== null && (
              <Text
                variant="label"
                color="background"
                numberOfLines={2}
                style={tw`text-center`}
              >
                {title}
              </Text>
            )}
            <Text variant="caption" color="background">
              {formatPercent(draggedProgress)}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}
