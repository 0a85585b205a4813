import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListGroup, ListRow, SectionTitle, SelectionMark} from '@ui/components';
import {useTheme} from '@ui/theme';
import {WORD_LIST_STATES, type WordListState} from '@core/wordLists';

import {STATE_BADGES} from '../logic/labels';

interface Props {
  selectedState: WordListState;
  onSelect(state: WordListState): void;
}

export function StateChoice({selectedState, onSelect}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('wordLists');
  return (
    <View role="radiogroup" style={tw`gap-2`}>
      <SectionTitle title={t('stateTitle')} />
      <ListGroup>
        {WORD_LIST_STATES.map(state => (
          <ListRow
            key={state}
            testID={`word-list-state-${state}`}
            role="radio"
            aria-checked={state === selectedState}
            {...STATE_BADGES[state]}
            label={t(`states.${state}.title`)}
            description={t(`states.${state}.description`)}
            accessory={<SelectionMark isSelected={state === selectedState} />}
            onPress={() => onSelect(state)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
