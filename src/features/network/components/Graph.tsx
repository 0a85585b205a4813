import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {useTheme} from '@ui/theme';
import {
  computeLayout,
  type Neighbor,
  type NetworkNode,
  type Size,
} from '@core/network';

import type {NodeActions} from '../logic/appearance';
import {usePanAndZoom} from '../logic/usePanAndZoom';
import {GraphEdge} from './GraphEdge';
import {AnimatedFrame, CenterNode, NeighborNode} from './GraphNodes';

interface Props extends NodeActions {
  center: NetworkNode;
  neighbors: Neighbor[];
}

function GraphCanvas({
  center,
  neighbors,
  viewport,
  ...actions
}: Props & {viewport: Size}) {
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();
  const labels = neighbors.map(({lemma}) => lemma);
  const layout = computeLayout(center.lemma, labels, viewport, fontScale);
  const {width, height, frames} = layout;
  const nodes = frames.map(frame => ({
    frame,
    neighbor: neighbors.find(({lemma}) => lemma === frame.label),
  }));
  const {gesture, transformStyle} = usePanAndZoom(layout, center.lemma);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={tw`absolute inset-0 items-center justify-center`}
      >
        <Animated.View style={[{width, height}, transformStyle]}>
          <Svg
            aria-hidden
            width={width}
            height={height}
            viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          >
            {nodes.map(
              ({frame, neighbor}) =>
                neighbor && (
                  <GraphEdge
                    key={frame.label}
                    neighbor={neighbor}
                    frame={frame}
                  />
                ),
            )}
          </Svg>
          {/* One list keyed by lemma, so that a neighbor moves to the center. */}
          {nodes.map(({frame, neighbor}) => (
            <AnimatedFrame key={frame.label} frame={frame}>
              {neighbor ? (
                <NeighborNode node={neighbor} {...actions} />
              ) : (
                <CenterNode node={center} onOpen={actions.onOpen} />
              )}
            </AnimatedFrame>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills the remaining height of its parent. */
export function Graph(props: Props) {
  const {tw} = useTheme();
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      testID="network-graph"
      style={tw`flex-1 overflow-hidden`}
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden tab can report an empty size.
        if (layout.width > 0) {
          setViewport(layout);
        }
      }}
    >
      {viewport && <GraphCanvas {...props} viewport={viewport} />}
    </View>
  );
}
