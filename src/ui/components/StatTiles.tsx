import {useWindowDimensions, View} from 'react-native';

import {type ColorName, useTheme} from '../theme';
import {Card} from './Card';
import {Text} from './Text';

/** At a font scale of 1. Larger text wraps the tiles instead of breaking their labels. */
const MIN_TILE_WIDTH = 88;

interface Tile {
  name: string;
  label: string;
  value: string | number;
  color: ColorName;
}

export function StatTiles({tiles}: {tiles: Tile[]}) {
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      {tiles.map(({name, label, value, color}) => (
        <Card
          key={name}
          style={[tw`grow`, {flexBasis: MIN_TILE_WIDTH * fontScale}]}
          contentStyle={tw`px-1 py-3`}
        >
          <View accessible>
            <Text
              testID={`stat-${name}`}
              variant="heading"
              color={color}
              style={tw`text-center`}
            >
              {value}
            </Text>
            <Text variant="caption" color="text-muted" style={tw`text-center`}>
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
