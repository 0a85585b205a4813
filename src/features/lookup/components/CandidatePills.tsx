import {useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {Pill} from '@ui/components';
import {useTheme} from '@ui/theme';

/** How much of the preceding pill stays in view. */
const SCROLL_MARGIN = 32;

interface Props {
  labels: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** One row of pills, which mounts with the selected pill in view. */
export function CandidatePills({labels, selectedIndex, onSelect}: Props) {
  const {tw} = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToPill({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const x = Math.max(layout.x - SCROLL_MARGIN, 0);
    scrollViewRef.current?.scrollTo({x, animated: false});
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={tw`flex-1`}
      contentContainerStyle={tw`gap-1.5`}
    >
      {labels.map((label, index) => (
        <Pill
          key={index}
          testID="lookup-candidate"
          label={label}
          isSelected={index === selectedIndex}
          onLayout={index === selectedIndex ? scrollToPill : undefined}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  );
}
