import {useWindowDimensions, View} from 'react-native';

import {type ColorName, useTheme} from '../theme';
import {Card} from './Card';
import {Text} from './Text';

/** At a font scale of 1. A narrower tile would break its label. */
const MIN_TILE_WIDTH = 88;
/** The page margins and the gaps between three tiles. */
const RESERVED_WIDTH = 52;

interface Tile {
  name: string;
  label: string;
  value: string | number;
  color: ColorName;
}

function TileValue({tile: {name, value, color}}: {tile: Tile}) {
  return (
    <Text testID={`stat-${name}`} variant="heading" color={color}>
      {value}
    </Text>
  );
}

function StatRows({tiles}: {tiles: Tile[]}) {
  const {tw} = useTheme();
  return (
    <Card contentStyle={tw`py-2`}>
      {tiles.map(tile => (
        <View key={tile.name} accessible style={tw`flex-row items-center`}>
          <Text color="text-muted" style={tw`flex-1`}>
            {tile.label}
          </Text>
          <TileValue tile={tile} />
        </View>
      ))}
    </Card>
  );
}

/** Figures side by side, or as the rows of one card where they do not fit. */
export function StatTiles({tiles}: {tiles: Tile[]}) {
  const {tw} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  if (width - RESERVED_WIDTH < tiles.length * MIN_TILE_WIDTH * fontScale) {
    return <StatRows tiles={tiles} />;
  }
  return (
    <View style={tw`flex-row gap-2.5`}>
      {tiles.map(tile => (
        <Card key={tile.name} style={tw`flex-1`} contentStyle={tw`px-1 py-3`}>
          <View accessible style={tw`items-center`}>
            <TileValue tile={tile} />
            <Text variant="caption" color="text-muted" style={tw`text-center`}>
              {tile.label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
