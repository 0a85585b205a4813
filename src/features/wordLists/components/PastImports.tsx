import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ErrorState, ListGroup, ListRow, SectionTitle} from '@ui/components';
import {useTheme} from '@ui/theme';
import {countOutcomes} from '@core/wordLists';

import {describeWordList, STATE_BADGES} from '../logic/labels';
import {useWordLists} from '../logic/queries';

export function PastImports() {
  const {tw} = useTheme();
  const {t} = useTranslation('wordLists');
  const navigation = useNavigation();
  const {data: lists = [], isError, refetch} = useWordLists();
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (lists.length === 0) {
    return null;
  }
  return (
    <View style={tw`gap-2`}>
      <SectionTitle title={t('pastImports')} />
      <ListGroup>
        {lists.map(list => (
          <ListRow
            key={list.id}
            testID="word-list-row"
            role="button"
            {...STATE_BADGES[list.state]}
            label={list.name}
            description={[
              t('addedCount', {count: countOutcomes(list.result, 'added')}),
              describeWordList(t, list),
            ].join(' · ')}
            onPress={() =>
              navigation.navigate('WordListResult', {listId: list.id})
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}
