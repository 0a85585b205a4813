import {useRef, useState} from 'react';
import {
  type GestureResponderEvent,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../theme';

/** How far one adjustment by a screen reader moves the value. */
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props {
  /** From 0 to 1. */
  value: number;
  /** This and `valueText` are read by screen readers. */
  label: string;
  valueText?: string;
  /** A part of the track to emphasize, from 0 to 1. */
  markedRange?: [start: number, end: number];
  /** Receives each value during a drag, and null when the drag ends. */
  onValueChange?(value: number | null): void;
  onSlidingComplete(value: number): void;
  style?: StyleProp<ViewStyle>;
}

function clampValue(value: number): number {
  return Math.min(Math.max(value, 0), 1);
}

export function Slider({
  value,
  label,
  valueText,
  markedRange,
  onValueChange,
  onSlidingComplete,
  style,
}: Props) {
  const {tw} = useTheme();
  const trackRef = useRef({pageX: 0, width: 1});
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const percent = clampValue(draggedValue ?? value) * 100;

  function getTouchValue({nativeEvent}: GestureResponderEvent): number {
    const {pageX, width} = trackRef.current;
    return clampValue((nativeEvent.pageX - pageX) / width);
  }

  function updateDrag(nextValue: number | null): void {
    setDraggedValue(nextValue);
    onValueChange?.(nextValue);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) => {
        const direction = actionName === 'increment' ? 1 : -1;
        onSlidingComplete(clampValue(value + direction * ACCESSIBILITY_STEP));
      }}
      // `locationX` is relative to the touched view, so no child may be one.
      pointerEvents="box-only"
      style={[tw`h-12 justify-center`, style]}
      onLayout={({nativeEvent}) => {
        trackRef.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        const {pageX, locationX} = event.nativeEvent;
        trackRef.current.pageX = pageX - locationX;
        updateDrag(getTouchValue(event));
      }}
      onResponderMove={event => updateDrag(getTouchValue(event))}
      onResponderRelease={event => {
        onSlidingComplete(getTouchValue(event));
        updateDrag(null);
      }}
      onResponderTerminate={() => updateDrag(null)}
    >
      <View style={tw`h-1.5 overflow-hidden rounded-full bg-surface-muted`}>
        <View style={[tw`h-full bg-primary`, {width: `${percent}%`}]} />
      </View>
      {markedRange && (
        <View
          style={[
            tw`absolute -mx-1.5 h-3 rounded-full border border-outline bg-yellow`,
            {
              left: `${clampValue(markedRange[0]) * 100}%`,
              right: `${(1 - clampValue(markedRange[1])) * 100}%`,
            },
          ]}
        />
      )}
      <View
        style={[
          tw`absolute rounded-full border-2 border-primary bg-surface`,
          draggedValue === null ? tw`-ml-2 size-4` : tw`-ml-3 size-6`,
          {left: `${percent}%`},
        ]}
      />
    </View>
  );
}
