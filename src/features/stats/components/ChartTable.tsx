import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {type Chart, describePoint} from '../logic/chart';

export function ChartTable({chart}: {chart: Chart}) {
  const {tw} = useTheme();
  const cellStyle = tw`flex-1 text-right`;
  return (
    <View>
      <View aria-hidden style={tw`flex-row gap-2 pb-1.5`}>
        <View style={tw`flex-1`} />
        {chart.series.map(({label}) => (
          <Text key={label} variant="tag" color="text-muted" style={cellStyle}>
            {label}
          </Text>
        ))}
      </View>
      {chart.points.map(point => (
        <View
          key={point.label}
          accessible
          aria-label={describePoint(chart, point)}
          style={tw`flex-row items-center gap-2 border-t border-divider py-2`}
        >
          <Text variant="caption" color="text-secondary" style={tw`flex-1`}>
            {point.label}
          </Text>
          {point.texts.map((text, index) => (
            <Text key={index} variant="captionStrong" style={cellStyle}>
              {text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
