import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {
  type Neighbor,
  type NetworkNode,
  NODE_METRICS,
  type NodeFrame,
} from '@core/network';

import {
  type NodeActions,
  STATE_APPEARANCES,
  useNodeTexts,
} from '../logic/appearance';
import {useAnimatedNumber} from '../logic/useAnimatedNumber';

/** Moves `children` from the middle of the graph, or from their last frame, to `frame`. */
export function AnimatedFrame({
  frame,
  children,
}: PropsWithChildren<{frame: NodeFrame}>) {
  const {tw} = useTheme();
  const {width, height} = frame;
  const x = useAnimatedNumber(frame.x);
  const y = useAnimatedNumber(frame.y);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: x.get()}, {translateY: y.get()}],
  }));
  return (
    <Animated.View
      style={[
        tw`absolute left-1/2 top-1/2`,
        {width, height, marginLeft: -width / 2, marginTop: -height / 2},
        positionStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

function NodeLabel({
  lemma,
  kind,
}: {
  lemma: string;
  kind: 'center' | 'neighbor';
}) {
  const {tw} = useTheme();
  const {fontSize, lineHeight} = NODE_METRICS[kind];
  return (
    <Text
      variant="subheading"
      color={kind === 'center' ? 'on-accent' : 'text'}
      numberOfLines={NODE_METRICS.maxLineCount}
      maxFontSizeMultiplier={NODE_METRICS.maxFontScale}
      style={[tw`text-center`, {fontSize, lineHeight}]}
    >
      {lemma}
    </Text>
  );
}

export function CenterNode({
  node,
  onOpen,
}: {node: NetworkNode} & Pick<NodeActions, 'onOpen'>) {
  const {tw} = useTheme();
  const {label} = useNodeTexts(node);
  return (
    <Touchable
      accessibilityRole="button"
      testID="center-node"
      aria-label={label}
      style={tw`flex-1 rounded-xl bg-outline p-0.5 pb-1.5`}
      onPress={() => onOpen(node)}
    >
      <View style={tw`flex-1 justify-center rounded-xl bg-accent px-5`}>
        <NodeLabel lemma={node.lemma} kind="center" />
      </View>
    </Touchable>
  );
}

/** A pill with two targets: its label opens the neighbor, and its icon makes it the center. */
export function NeighborNode({
  node,
  onOpen,
  onCenter,
}: {node: Neighbor} & NodeActions) {
  const {tw} = useTheme();
  const {t} = useTranslation('network');
  const {label} = useNodeTexts(node);
  const {fill} = STATE_APPEARANCES[node.learningState];
  return (
    <View testID="neighbor-node" style={tw`flex-1 flex-row`}>
      <View
        style={tw`absolute inset-x-0 inset-y-0.5 rounded-lg border-[1.5px] border-outline bg-${fill}`}
      />
      <Touchable
        accessibilityRole="button"
        aria-label={label}
        style={tw`flex-1 justify-center pl-2.5`}
        onPress={() => onOpen(node)}
      >
        <NodeLabel lemma={node.lemma} kind="neighbor" />
      </Touchable>
      <Touchable
        accessibilityRole="button"
        aria-label={t('centerOn', {lemma: node.lemma})}
        style={tw`w-11 items-center justify-center`}
        onPress={() => onCenter(node.lemma)}
      >
        <Icon icon={LocateFixed} size={18} color="primary" />
      </Touchable>
      {node.isOpposite && (
        <View
          aria-hidden
          pointerEvents="none"
          style={tw`absolute -top-1.5 left-3.5 rounded-sm bg-coral px-1.5`}
        >
          <Text variant="tag" color="ink" maxFontSizeMultiplier={1}>
            {t('opposite')}
          </Text>
        </View>
      )}
    </View>
  );
}
