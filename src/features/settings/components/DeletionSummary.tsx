import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import Quote from 'lucide-react-native/icons/quote';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow} from '@ui/components';

import {useCorpusCounts} from '../logic/accountQueries';

export function DeletionSummary() {
  const {t} = useTranslation('settings');
  const {data: counts} = useCorpusCounts();
  return (
    <ListGroup>
      <ListRow
        icon={BookOpen}
        label={t('deletion.sources')}
        value={counts && t('deletion.sourceCount', {count: counts.sourceCount})}
      />
      <ListRow
        icon={Quote}
        label={t('deletion.phrases')}
        value={counts && t('deletion.phraseCount', {count: counts.phraseCount})}
      />
      <ListRow icon={Layers} label={t('deletion.otherData')} />
    </ListGroup>
  );
}
