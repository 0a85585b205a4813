import {StackActions, useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {
  Notice,
  RoundButton,
  SectionTitle,
  Tag,
  Text,
  Touchable,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Neighbor} from '@core/network';
import {useIsMember} from '@core/services';

import {STATE_APPEARANCES, useNodeTexts} from '../logic/appearance';
import {useNetwork} from '../logic/queries';
import {useOpenNode} from '../logic/useOpenNode';
import {LinkStatus} from './LinkStatus';

function NeighborChip({
  neighbor,
  onPress,
}: {
  neighbor: Neighbor;
  onPress(): void;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation('network');
  const {label} = useNodeTexts(neighbor);
  const {fill} = STATE_APPEARANCES[neighbor.learningState];
  return (
    <Touchable
      accessibilityRole="button"
      testID="related-phrase"
      aria-label={label}
      style={tw`py-1`}
      onPress={onPress}
    >
      <View
        style={tw`min-h-10 flex-row items-center gap-1.5 rounded-full border border-outline bg-${fill} px-3.5 py-1`}
      >
        <Text variant="subheading" style={tw`text-[14px]`}>
          {neighbor.lemma}
        </Text>
        {neighbor.isOpposite && <Tag tone="coral" label={t('opposite')} />}
      </View>
    </Touchable>
  );
}

function NeighborSection({
  lemma,
  onOpenNetwork,
}: {
  lemma: string;
  onOpenNetwork(): void;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation('network');
  const {openNode, lookupSheet} = useOpenNode();
  const query = useNetwork(lemma);
  const neighbors = query.network?.neighbors ?? [];
  return (
    <View style={tw`gap-1`}>
      <SectionTitle title={t('related.title')}>
        <RoundButton
          icon={Waypoints}
          tone="accent"
          label={t('related.open')}
          onPress={onOpenNetwork}
        />
      </SectionTitle>
      {neighbors.length === 0 ? (
        <LinkStatus query={query} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={tw`-mx-4`}
          contentContainerStyle={tw`gap-2 px-4`}
        >
          {neighbors.map(neighbor => (
            <NeighborChip
              key={neighbor.lemma}
              neighbor={neighbor}
              onPress={() => openNode(neighbor)}
            />
          ))}
        </ScrollView>
      )}
      {lookupSheet}
    </View>
  );
}

/** The neighbors of `lemma`, for Word detail. */
export function RelatedPhrases({lemma}: {lemma: string}) {
  const {t} = useTranslation('network');
  const navigation = useNavigation();
  const isMember = useIsMember();
  const openNetwork = () =>
    navigation.dispatch(
      StackActions.popTo('Tabs', {screen: 'Network', params: {lemma}}),
    );
  return isMember ? (
    <NeighborSection lemma={lemma} onOpenNetwork={openNetwork} />
  ) : (
    <Notice
      icon={Lock}
      tone="neutral"
      message={t('status.locked')}
      action={{label: t('related.preview'), onPress: openNetwork}}
    />
  );
}
