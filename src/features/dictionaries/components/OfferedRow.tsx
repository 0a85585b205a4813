import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow, RoundButton} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Dictionary} from '@core/dictionaries';
import {useAccount} from '@core/services';

import {useDictionaryDetails} from '../logic/useDictionaries';

interface Props {
  dictionary: Dictionary;
  onDelete(): void;
}

/** A dictionary of the account that this phone does not have. */
export function OfferedRow({dictionary, onDelete}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('dictionaries');
  const {dictionaries} = useAccount();
  const details = useDictionaryDetails(dictionary);
  const {name} = dictionary;
  return (
    <ListRow
      testID="offered-dictionary"
      label={name}
      description={details}
      accessory={
        <View style={tw`-mr-1.5 flex-row`}>
          <RoundButton
            icon={Trash}
            iconColor="text-muted"
            label={t('offered.delete', {name})}
            onPress={onDelete}
          />
          <RoundButton
            icon={Download}
            tone="accent"
            label={t('offered.download', {name})}
            onPress={() => dictionaries.downloadDictionary(dictionary)}
          />
        </View>
      }
    />
  );
}
