import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import List from 'lucide-react-native/icons/list';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RoundButton, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {Chart} from '../logic/chart';
import {ChartTable} from './ChartTable';

interface Props {
  chart: Chart;
  /** Describes the tapped part of the chart, in place of its summary. */
  selectionText?: string;
  /** Without it, the card has only its summary. */
  renderPlot?(width: number): ReactNode;
}

/** A chart with its text alternatives: a summary, and a table of its values. */
export function ChartCard({chart, selectionText, renderPlot}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('stats');
  const [width, setWidth] = useState(0);
  const [showsTable, setShowsTable] = useState(false);
  const {name, title, summary} = chart;
  return (
    <View
      testID={`chart-${name}`}
      style={tw`gap-2 rounded-lg border border-divider bg-surface p-3.5`}
    >
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Text role="heading" variant="subheading" style={tw`mb-1 pr-10`}>
          {title}
        </Text>
        <Text variant="caption" color={selectionText ? 'text' : 'text-muted'}>
          {selectionText ?? summary}
        </Text>
      </View>
      {renderPlot && (
        <>
          <RoundButton
            icon={showsTable ? ChartColumns : List}
            iconColor="text-muted"
            label={t(showsTable ? 'showChart' : 'showTable', {title})}
            style={tw`absolute right-0.5 top-0`}
            onPress={() => setShowsTable(!showsTable)}
          />
          {showsTable ? (
            <ChartTable chart={chart} />
          ) : (
            <View
              accessible
              role="img"
              aria-label={t('chartLabel', {title, summary})}
            >
              <View aria-hidden style={tw`gap-2`}>
                {width > 0 && renderPlot(width)}
              </View>
            </View>
          )}
        </>
      )}
    </View>
  );
}
