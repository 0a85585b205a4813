import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SourceCover} from '@features/sourceFile';
import {RoundButton, SourceTypeIcon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import type {ConnectionState} from '@core/services';

import {getActivity} from '../logic/activity';
import {useSourceNavigation} from '../logic/sourceActions';
import {useLengthLabel} from '../logic/useLengthLabel';
import {SourceStatus} from './SourceStatus';

function SourceDetails({source}: {source: SourceSummary}) {
  const {t} = useTranslation(['library', 'common']);
  const lengthLabel = useLengthLabel(source);
  const percent = Math.round(source.progress * 100);
  const isAudioFile = source.type === 'podcast' && !source.mediaLink;
  const progressKey = source.progress === 1 ? 'finished' : 'percent';
  const details = [
    isAudioFile ? t('source.audio') : t(`common:sourceType.${source.type}`),
    lengthLabel,
    percent > 0 &&
      t(`activity.${getActivity(source.type)}.${progressKey}`, {
        percent,
      }),
  ];
  return (
    <Text variant="caption" color="text-muted">
      {details.filter(Boolean).join(' · ')}
    </Text>
  );
}

interface Props {
  source: SourceSummary;
  connection: ConnectionState;
  onOpenMenu(source: SourceSummary): void;
}

export const SourceRow = memo(function SourceRowContent({
  source,
  connection,
  onOpenMenu,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('library');
  const {openContent} = useSourceNavigation(source);
  const openMenu = () => onOpenMenu(source);
  return (
    // An accessible row would hide its buttons from screen readers, so the title has its actions.
    <Touchable
      testID="source-row"
      accessible={false}
      role="none"
      style={tw`flex-row items-center pl-3.5`}
      onPress={openContent}
      onLongPress={openMenu}
    >
      <SourceCover
        source={source}
        width={52}
        fallback={<SourceTypeIcon type={source.type} size="large" />}
      />
      <View style={tw`flex-1 gap-1 py-3 pl-3`}>
        <View
          accessible
          role="button"
          accessibilityActions={[
            {name: 'activate'},
            {name: 'longpress', label: t('source.menu')},
          ]}
          onAccessibilityAction={({nativeEvent}) =>
            nativeEvent.actionName === 'activate' ? openContent() : openMenu()
          }
        >
          <Text testID="source-title" variant="subheading" numberOfLines={2}>
            {source.title}
          </Text>
          {source.author !== null && (
            <Text variant="caption" color="text-secondary" numberOfLines={1}>
              {source.author}
            </Text>
          )}
          <SourceDetails source={source} />
        </View>
        <SourceStatus source={source} connection={connection} />
      </View>
      <RoundButton
        icon={EllipsisVertical}
        iconColor="text-muted"
        label={t('source.menu')}
        onPress={openMenu}
      />
    </Touchable>
  );
});
