import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {SourceCover} from '@features/sourceFile';
import {
  Icon,
  PressableCard,
  ProgressBar,
  SOURCE_TYPE_ICONS,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ContinueReading} from '@core/corpus';

import {getActivity} from '../logic/activity';
import {useSourceNavigation} from '../logic/sourceActions';
import {useLengthLabel} from '../logic/useLengthLabel';

export function ContinueCard({
  source,
  sectionIndex,
  savedPhraseCount,
}: ContinueReading) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('library');
  const {openContent} = useSourceNavigation(source);
  const lengthLabel = useLengthLabel(source);
  const activity = getActivity(source.type);
  const hasSections = source.sections.length > 1;
  // The Player does not show a transcript's Sections.
  const hasChapters = hasSections && activity === 'reading';
  const savedInSectionKey = hasChapters ? 'savedInSection' : 'savedNearby';
  const details = [
    hasChapters
      ? (source.sections[sectionIndex]?.title ??
        t('continue.section', {number: sectionIndex + 1}))
      : lengthLabel,
    savedPhraseCount > 0 &&
      t(`continue.${hasSections ? savedInSectionKey : 'savedInSource'}`, {
        count: savedPhraseCount,
      }),
  ];
  return (
    <PressableCard
      testID="continue-card"
      contentStyle={tw`bg-brand`}
      onPress={openContent}
    >
      <View aria-hidden style={tw`absolute right-0 top-0`}>
        <Svg width={96} height={82} viewBox="0 0 96 82">
          <Path
            d="M7 0h89v77c-20 8-44 0-63-9C3 54-4 28 7 0Z"
            fill={colors.accent}
          />
        </Svg>
      </View>
      <View style={tw`flex-row items-start gap-5`}>
        <View style={tw`flex-1`}>
          <Text variant="captionStrong" color="on-brand-muted">
            {t(`activity.${activity}.continue`)}
          </Text>
          <Text variant="heading" color="on-brand" numberOfLines={2}>
            {source.title}
          </Text>
          {source.author !== null && (
            <Text variant="caption" color="on-brand-muted" numberOfLines={1}>
              {source.author}
            </Text>
          )}
          <Text
            variant="caption"
            color="on-brand"
            numberOfLines={2}
            style={tw`mt-0.5`}
          >
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={tw`w-16 items-end`}>
          <SourceCover
            source={source}
            width={64}
            fallback={
              <Icon
                icon={SOURCE_TYPE_ICONS[source.type]}
                size={32}
                color="on-accent"
              />
            }
          />
        </View>
      </View>
      <View style={tw`mt-4 flex-row items-center gap-2.5`}>
        <ProgressBar
          progress={source.progress}
          label={t('continue.progress')}
          color="yellow"
          style={tw`flex-1 bg-on-brand/25`}
        />
        <Text variant="captionStrong" color="on-brand">
          {Math.round(source.progress * 100)}%
        </Text>
      </View>
    </PressableCard>
  );
}
