import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Dictionary} from '@core/dictionaries';
import {useAccount} from '@core/services';

import {useApplyChange} from '../logic/useDictionaries';

/** Names what the import of `dictionary` left out, until the learner dismisses it. */
export function ImportNotice({dictionary}: {dictionary: Dictionary}) {
  const {id, missingFileNames, skippedRowCount} = dictionary;
  const {tw} = useTheme();
  const {t} = useTranslation('dictionaries');
  const {dictionaries} = useAccount();
  const applyChange = useApplyChange();
  const messages = [
    skippedRowCount > 0 && t('stored.skippedRows', {count: skippedRowCount}),
    missingFileNames.length > 0 &&
      t('stored.missingFiles', {
        files: missingFileNames.join(t('listSeparator')),
      }),
  ].filter(Boolean);
  if (messages.length === 0) {
    return null;
  }
  return (
    <View style={tw`px-3 pb-3`}>
      <Notice
        icon={TriangleAlert}
        message={messages.join('\n')}
        action={{
          label: t('stored.ignore'),
          onPress: () =>
            applyChange(() => dictionaries.dismissImportNotice(id)),
        }}
      />
    </View>
  );
}
