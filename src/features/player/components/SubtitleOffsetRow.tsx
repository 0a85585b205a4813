import {useMutation} from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, ListRow, Pill, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {setSubtitleOffset, type Source} from '@core/corpus';
import {useAccount} from '@core/services';

const STEPS_MS = [-1000, -100, 100, 1000];

function formatOffset(offsetMs: number): string {
  return `${offsetMs < 0 ? '−' : '+'}${(Math.abs(offsetMs) / 1000).toFixed(1)}`;
}

export function SubtitleOffsetRow({source}: {source: Source}) {
  const {tw} = useTheme();
  const {t} = useTranslation('player', {keyPrefix: 'offset'});
  const {database} = useAccount();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    mutate: storeOffset,
    variables: requestedOffsetMs,
    isError,
  } = useMutation({
    mutationFn: (offsetMs: number) =>
      setSubtitleOffset(database, source.id, offsetMs),
  });
  // Quick taps add up before the Source has been read again.
  const baseOffsetMs =
    (isError ? undefined : requestedOffsetMs) ?? source.subtitleOffsetMs;

  return (
    <>
      <ListRow
        icon={Timer}
        label={t('title')}
        value={t('value', {seconds: formatOffset(source.subtitleOffsetMs)})}
        accessory={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="text-muted"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={tw`px-3.5 pb-1.5`}>
          <Text variant="caption" color="text-muted">
            {t('hint')}
          </Text>
          <View style={tw`flex-row flex-wrap gap-x-1`}>
            {STEPS_MS.map(stepMs => (
              <Pill
                key={stepMs}
                isSelected={false}
                label={formatOffset(stepMs)}
                style={tw`grow`}
                onPress={() => storeOffset(baseOffsetMs + stepMs)}
              />
            ))}
            <Pill
              isSelected={false}
              label={t('reset')}
              disabled={source.subtitleOffsetMs === 0}
              onPress={() => storeOffset(0)}
            />
          </View>
        </View>
      )}
    </>
  );
}
