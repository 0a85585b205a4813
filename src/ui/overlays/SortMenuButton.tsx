import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import {useState} from 'react';

import {RoundButton} from '../components';
import {ChoiceSheet, type ChoiceSheetProps} from './MenuSheet';

/** Opens a sheet of sort modes. `title` also labels the button. */
export function SortMenuButton<Value>(
  props: Omit<ChoiceSheetProps<Value>, 'onClose'>,
) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon={ArrowDownWideNarrow}
        label={props.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
