import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, ListGroup, Text} from '@ui/components';
import {TONES, useTheme} from '@ui/theme';

const BENEFITS = [
  {name: 'sources', icon: InfinityIcon, tone: TONES.accent},
  {name: 'cloud', icon: AudioLines, tone: TONES.coral},
  {name: 'network', icon: Waypoints, tone: TONES.yellow},
  {name: 'pdf', icon: FileText, tone: TONES.accent},
] as const;

export function Benefits() {
  const {tw} = useTheme();
  const {t} = useTranslation('billing');
  return (
    <ListGroup>
      {BENEFITS.map(({name, icon, tone}) => (
        <View
          key={name}
          accessible
          style={tw`flex-row items-center gap-3 px-3.5 py-3`}
        >
          <View
            style={tw`size-9 items-center justify-center rounded-full bg-${tone.background}`}
          >
            <Icon icon={icon} color={tone.foreground} />
          </View>
          <View style={tw`flex-1`}>
            <Text variant="label">{t(`benefits.${name}.title`)}</Text>
            <Text variant="caption" color="text-muted">
              {t(`benefits.${name}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
