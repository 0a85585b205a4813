import {type PropsWithChildren, useRef} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ArticleSummary} from '@core/dictionaries';

/** How much of the preceding tab stays in view. */
const SCROLL_MARGIN = 48;

interface Props {
  summaries: ArticleSummary[];
  selectedId: string;
  onSelect(id: string): void;
}

/** One tab for each dictionary that has the word. `children` follow the tabs. */
export function DictionaryTabs({
  summaries,
  selectedId,
  onSelect,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToTab = ({nativeEvent}: LayoutChangeEvent) =>
    scrollViewRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - SCROLL_MARGIN, 0),
    });
  return (
    <View style={tw`flex-row border-b border-divider`}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={tw`gap-4`}
      >
        {summaries.map(({dictionary: {id, name}}) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === selectedId}
            style={tw.style(
              'min-h-12 min-w-12 justify-center border-b-2',
              summaries.length > 1 ? 'max-w-40' : 'max-w-56',
              id === selectedId ? 'border-primary' : 'border-transparent',
            )}
            onLayout={id === selectedId ? scrollToTab : undefined}
            onPress={() => onSelect(id)}
          >
            <Text
              variant="captionStrong"
              color={id === selectedId ? 'primary' : 'text-muted'}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {children}
    </View>
  );
}
