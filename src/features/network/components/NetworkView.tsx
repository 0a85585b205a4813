import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {
  QueryFallback,
  ScreenScrollView,
  Tag,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {LEARNING_STATES} from '@core/network';

import {STATE_APPEARANCES} from '../logic/appearance';
import {useNetwork} from '../logic/queries';
import {useOpenNode} from '../logic/useOpenNode';
import {CenterCard} from './CenterCard';
import {Graph} from './Graph';
import {LinkStatus} from './LinkStatus';
import {NeighborList} from './NeighborList';

/** In a lower window, relative to the text size, the graph needs the card's space. */
const MIN_HEIGHT_WITH_CARD = 620;

interface Props {
  lemma: string;
  isList: boolean;
  onCenter(lemma: string): void;
}

function Legend() {
  const {tw} = useTheme();
  const {t} = useTranslation('network');
  return (
    <View aria-hidden style={tw`flex-row flex-wrap justify-center gap-2`}>
      {LEARNING_STATES.map(state => (
        <Tag
          key={state}
          tone={STATE_APPEARANCES[state].tone}
          label={t(`state.${state}`)}
        />
      ))}
    </View>
  );
}

export function NetworkView({lemma, isList, onCenter}: Props) {
  const {tw} = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const {openNode, lookupSheet} = useOpenNode();
  const query = useNetwork(lemma);
  const {network, failure, refetch} = query;
  if (!network) {
    return <QueryFallback query={{isError: failure === 'failed', refetch}} />;
  }

  const neighbors = network.neighbors ?? [];
  const nodeProps = {neighbors, onOpen: openNode, onCenter};
  const status = neighbors.length === 0 ? <LinkStatus query={query} /> : null;
  const card = (
    <CenterCard network={network} onPress={() => openNode(network.center)} />
  );
  return (
    <>
      {isList ? (
        <ScreenScrollView key={network.center.lemma}>
          {card}
          {status ?? <NeighborList {...nodeProps} />}
        </ScreenScrollView>
      ) : (
        <>
          <Graph center={network.center} {...nodeProps} />
          <View style={[tw`gap-2 px-4`, {paddingBottom}]}>
            <View style={tw`min-h-12 justify-center`}>
              {status ?? <Legend />}
            </View>
            {height / fontScale >= MIN_HEIGHT_WITH_CARD && card}
          </View>
        </>
      )}
      {lookupSheet}
    </>
  );
}
