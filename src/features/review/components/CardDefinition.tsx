import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';

import {Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

const COLLAPSED_LINE_COUNT = 2;
const MAX_SHORT_DEFINITION_LENGTH = 90;

/** A long definition is collapsed, so that the original sentence stays in view. */
export function CardDefinition({definition}: {definition: string}) {
  const {tw} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isShort =
    definition.length <= MAX_SHORT_DEFINITION_LENGTH &&
    definition.split('\n').length <= COLLAPSED_LINE_COUNT;
  if (isShort) {
    return <Text color="text-secondary">{definition}</Text>;
  }
  return (
    <Touchable
      role="button"
      aria-expanded={isExpanded}
      style={tw`min-h-12 flex-row items-start gap-2`}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text
        color="text-secondary"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        style={tw`flex-1`}
      >
        {definition}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" />
    </Touchable>
  );
}
