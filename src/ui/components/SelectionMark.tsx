import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {useTheme} from '../theme';
import {Icon} from './Icon';

/** The circle of a row that is a radio button or a checkbox. */
export function SelectionMark({isSelected}: {isSelected: boolean}) {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        'size-6 items-center justify-center rounded-full',
        isSelected ? 'bg-primary' : 'border-2 border-text-muted',
      )}
    >
      {isSelected && <Icon icon={Check} size={16} color="on-primary" />}
    </View>
  );
}
