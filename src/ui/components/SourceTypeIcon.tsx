import type {SourceType} from '@phrasetrail/corpus';
import BookHeadphones from 'lucide-react-native/icons/book-headphones';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Podcast from 'lucide-react-native/icons/podcast';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import {View} from 'react-native';

import {type ColorName, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';

export const SOURCE_TYPE_ICONS: Record<SourceType, IconComponent> = {
  video: Clapperboard,
  podcast: Podcast,
  epub: BookOpen,
  pdf: FileText,
  text: TextAlignStart,
  audiobook: BookHeadphones,
};

const BACKGROUNDS: Record<SourceType, ColorName> = {
  video: 'coral',
  podcast: 'accent',
  epub: 'accent',
  pdf: 'yellow',
  text: 'surface-muted',
  audiobook: 'accent',
};

const SIZES = {
  small: {classes: 'size-7 rounded-sm', iconSize: 16},
  large: {classes: 'size-13 rounded-tile', iconSize: 26},
};

interface Props {
  type: SourceType;
  size?: keyof typeof SIZES;
}

export function SourceTypeIcon({type, size = 'small'}: Props) {
  const {tw} = useTheme();
  const {classes, iconSize} = SIZES[size];
  return (
    <View
      style={tw`items-center justify-center border border-outline bg-${BACKGROUNDS[type]} ${classes}`}
    >
      <Icon
        icon={SOURCE_TYPE_ICONS[type]}
        size={iconSize}
        color={type === 'text' ? 'text' : 'ink'}
      />
    </View>
  );
}
