import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  IconBadge,
  ListGroup,
  ListRow,
  SectionTitle,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useSetting} from '@core/services';
import {
  countOutcomes,
  OUTCOME_GROUPS,
  type WordList,
  type WordListResult,
} from '@core/wordLists';

import {describeWordList, STATE_BADGES} from '../logic/labels';

const GROUPS = ['added', 'merged', 'skipped'] as const;

export function ResultCard({list}: {list: WordList}) {
  const {tw} = useTheme();
  const {t} = useTranslation('wordLists');
  const dailyNewLimit = useSetting('dailyNewLimit');
  return (
    <Card contentStyle={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconBadge {...STATE_BADGES[list.state]} size="medium" />
        <View style={tw`flex-1`}>
          <Text variant="subheading" numberOfLines={3}>
            {list.name}
          </Text>
          <Text variant="caption" color="text-muted">
            {describeWordList(t, list)}
          </Text>
        </View>
      </View>
      <View
        style={tw`flex-row flex-wrap justify-around gap-3 rounded-md bg-surface-muted p-3`}
      >
        {GROUPS.map(group => (
          <View key={group} accessible style={tw`items-center`}>
            <Text
              testID={`${group}-count`}
              variant="heading"
              color={group === 'added' ? 'primary' : 'text'}
            >
              {t('result.number', {value: countOutcomes(list.result, group)})}
            </Text>
            <Text variant="caption" color="text-secondary">
              {t(`result.groups.${group}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="text-secondary">
        {t(`states.${list.state}.effect`, {dailyNewLimit})}
      </Text>
    </Card>
  );
}

interface ReasonsProps {
  result: WordListResult;
  group: 'merged' | 'skipped';
}

export function ResultReasons({result, group}: ReasonsProps) {
  const {tw} = useTheme();
  const {t} = useTranslation('wordLists', {keyPrefix: 'result'});
  if (countOutcomes(result, group) === 0) {
    return null;
  }
  return (
    <View style={tw`gap-2`}>
      <SectionTitle title={t(`groups.${group}`)} />
      <ListGroup>
        {OUTCOME_GROUPS[group].map(outcome => {
          const {count = 0, examples = []} = result[outcome] ?? {};
          return (
            count > 0 && (
              <ListRow
                key={outcome}
                label={t(`reasons.${outcome}`)}
                description={
                  examples.join(' · ') + (count > examples.length ? ' …' : '')
                }
                accessory={
                  <Text variant="subheading">
                    {t('number', {value: count})}
                  </Text>
                }
              />
            )
          );
        })}
      </ListGroup>
    </View>
  );
}
