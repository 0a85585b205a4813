import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, PlaybackView, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {formatTimestamp} from '@core/audio';
import type {Source} from '@core/corpus';

import {type ClipSentence, useClip} from '../logic/useClip';

const MAX_FONT_SCALE = 1.15;

interface Props {
  source: Source;
  sentence: ClipSentence;
  onOpenSource(): void;
}

/** The source link of a Sentence that has audio. */
export function ClipRow({source, sentence, onOpenSource}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {isAvailable, isPlaying, startMs, pictureSession, playClip, stopClip} =
    useClip(source, sentence);
  const clipLabel =
    sentence.endMs === null
      ? t('clip.play')
      : t('clip.playWithDuration', {
          seconds: Math.max(
            Math.round((sentence.endMs - sentence.startMs) / 1000),
            1,
          ),
        });
  const playLabel = isAvailable ? clipLabel : t('clip.speak');
  const captionProps = {
    variant: 'caption',
    color: 'text-secondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={tw`overflow-hidden rounded-md bg-surface-muted`}>
      {pictureSession && (
        <View aria-hidden testID="clip-picture" style={tw`h-44 bg-scrim`}>
          <PlaybackView session={pictureSession} />
        </View>
      )}
      <View style={tw`flex-row`}>
        <Touchable
          accessibilityRole="button"
          testID="clip-button"
          aria-label={isPlaying ? t('clip.stop') : playLabel}
          style={tw`flex-1 flex-row items-center gap-2.5 py-2.5 pl-2.5`}
          onPress={isPlaying ? stopClip : playClip}
        >
          <View
            style={tw`size-11 items-center justify-center rounded-full bg-primary`}
          >
            <Icon
              isFilled
              icon={isPlaying ? Square : Play}
              size={16}
              color="on-primary"
            />
          </View>
          <View style={tw`flex-1`}>
            <Text {...captionProps} variant="label">
              {playLabel}
            </Text>
            {isAvailable ? (
              <View style={tw`flex-row gap-1`}>
                <Text {...captionProps} numberOfLines={1} style={tw`shrink`}>
                  {source.title}
                </Text>
                <Text {...captionProps} style={tw`shrink-0`}>
                  · {formatTimestamp(startMs)}
                </Text>
              </View>
            ) : (
              <Text {...captionProps}>{t('clip.unavailable')}</Text>
            )}
          </View>
        </Touchable>
        <Touchable
          role="link"
          testID="source-link"
          style={tw`justify-center pl-2 pr-3.5`}
          onPress={onOpenSource}
        >
          <Text {...captionProps} variant="label" color="primary">
            {t('clip.openSource')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
