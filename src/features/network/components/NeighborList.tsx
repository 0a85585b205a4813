import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListGroup, RoundButton, Tag, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Neighbor} from '@core/network';

import {
  type NodeActions,
  STATE_APPEARANCES,
  useNodeTexts,
} from '../logic/appearance';

function NeighborRow({
  neighbor,
  onOpen,
  onCenter,
}: {neighbor: Neighbor} & NodeActions) {
  const {tw} = useTheme();
  const {t} = useTranslation('network');
  const {label, definition} = useNodeTexts(neighbor);
  const {lemma, learningState} = neighbor;
  return (
    <View testID="neighbor-row" style={tw`flex-row items-center pr-1.5`}>
      <Touchable
        accessibilityRole="button"
        aria-label={label}
        style={tw`min-h-17 flex-1 justify-center gap-1 py-3 pl-3.5`}
        onPress={() => onOpen(neighbor)}
      >
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text variant="subheading" style={tw`shrink`}>
            {lemma}
          </Text>
          {neighbor.isOpposite && <Tag tone="coral" label={t('opposite')} />}
          {learningState !== 'new' && (
            <Tag
              tone={STATE_APPEARANCES[learningState].tone}
              label={t(`state.${learningState}`)}
            />
          )}
        </View>
        <Text variant="caption" color="text-secondary" numberOfLines={1}>
          {definition}
        </Text>
      </Touchable>
      <RoundButton
        icon={LocateFixed}
        iconColor="primary"
        label={t('centerOn', {lemma})}
        onPress={() => onCenter(lemma)}
      />
    </View>
  );
}

/** The content of the graph as rows, with definitions and without gestures. */
export function NeighborList({
  neighbors,
  ...actions
}: {neighbors: Neighbor[]} & NodeActions) {
  return (
    <ListGroup>
      {neighbors.map(neighbor => (
        <NeighborRow key={neighbor.lemma} neighbor={neighbor} {...actions} />
      ))}
    </ListGroup>
  );
}
