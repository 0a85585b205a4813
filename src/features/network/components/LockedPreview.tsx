import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, ScreenScrollView, Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {LearningState, Neighbor} from '@core/network';
import {useRequireMembership, useSessionState} from '@core/services';

import {Graph} from './Graph';

function createExample(
  lemma: string,
  learningState: LearningState,
  score: number,
): Neighbor {
  return {
    lemma,
    learningState,
    score,
    isOpposite: false,
    definitionZh: '',
    definitionEn: '',
    phraseId: null,
    sourceCount: 0,
  };
}

/** An illustration, which takes no touches. */
const EXAMPLE_GRAPH = {
  center: createExample('pull off', 'learning', 1),
  neighbors: [
    createExample('succeed', 'mastered', 0.9),
    createExample('manage', 'new', 0.8),
    createExample('achieve', 'new', 0.86),
    {...createExample('fail', 'mastered', 0.78), isOpposite: true},
    createExample('accomplish', 'learning', 0.84),
  ],
  onOpen() {},
  onCenter() {},
};

export function LockedPreview() {
  const {tw} = useTheme();
  const {t} = useTranslation(['network', 'billing']);
  const requireMembership = useRequireMembership();
  const session = useSessionState();
  const isExpired =
    session.status === 'signedIn' && Boolean(session.user.memberUntil);
  return (
    <ScreenScrollView testID="network-locked">
      <Card contentStyle={tw`gap-2`}>
        <View style={tw`flex-row`}>
          <Tag
            tone="yellow"
            icon={Lock}
            label={t(isExpired ? 'locked.expired' : 'locked.tag')}
          />
        </View>
        <Text role="heading" variant="heading">
          {t('locked.title')}
        </Text>
        <Text color="text-secondary">{t('locked.message')}</Text>
        <Button
          testID="unlock-network-button"
          label={t('billing:subscribe')}
          onPress={() => requireMembership({kind: 'network'})}
        />
      </Card>
      <View
        aria-hidden
        pointerEvents="none"
        style={tw`-mx-4 min-h-80 grow opacity-70`}
      >
        <Text variant="caption" color="text-secondary" style={tw`text-center`}>
          {t('locked.example')}
        </Text>
        <Graph {...EXAMPLE_GRAPH} />
      </View>
    </ScreenScrollView>
  );
}
