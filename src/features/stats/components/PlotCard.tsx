import {useState} from 'react';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {type Chart, describePoint} from '../logic/chart';
import {ChartCard} from './ChartCard';
import {Plot, type PlotStyle} from './Plot';

function Legend({chart: {series, unitLabel}}: {chart: Chart}) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-3.5`}>
      {series.map(({label, color}) => (
        <View key={label} style={tw`flex-row items-center gap-1`}>
          <View style={tw`size-3 rounded-full bg-${color}`} />
          <Text variant="caption" color="text-muted">
            {label}
          </Text>
        </View>
      ))}
      {unitLabel !== undefined && (
        <Text variant="caption" color="text-muted" style={tw`ml-auto`}>
          {unitLabel}
        </Text>
      )}
    </View>
  );
}

interface Props extends PlotStyle {
  chart: Chart;
  isEmpty: boolean;
}

/** A chart over time. A tap on a point shows its values. */
export function PlotCard({chart, isEmpty, ...plotStyle}: Props) {
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const {points, series} = chart;
  const selectedIndex = points.findIndex(({label}) => label === selectedLabel);
  const selectedPoint = isEmpty ? undefined : points[selectedIndex];

  const renderPlot = (width: number) => (
    <>
      <Plot
        {...plotStyle}
        points={points}
        width={width}
        selectedIndex={selectedIndex}
        onSelect={index =>
          setSelectedLabel(
            index === selectedIndex ? undefined : points[index]?.label,
          )
        }
      />
      {series.length > 1 && <Legend chart={chart} />}
    </>
  );

  return (
    <ChartCard
      chart={chart}
      selectionText={selectedPoint && describePoint(chart, selectedPoint)}
      renderPlot={isEmpty ? undefined : renderPlot}
    />
  );
}
