import {useMutation} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  SectionTitle,
} from '@ui/components';
import {Sheet} from '@ui/overlays';
import type {CoreLexiconState} from '@core/lexicon';
import {useServices} from '@core/services';

import {useCoreDictionary} from '../logic/useCoreDictionary';

const BADGES = {
  absent: {icon: Download, tone: 'yellow'},
  downloading: {icon: Download, tone: 'neutral'},
  ready: {icon: CircleCheck, tone: 'accent'},
  failed: {icon: CircleAlert, tone: 'coral'},
} as const;
const CREDITS = ['ecdict', 'wordNet', 'cmudict'] as const;

function DictionaryDetails({state}: {state: CoreLexiconState}) {
  const {t} = useTranslation(['dictionaries', 'common']);
  const {coreLexicon} = useServices();
  const download = useMutation({mutationFn: () => coreLexicon.update()});
  const {status} = state;
  return (
    <>
      <Notice {...BADGES[status]} message={t(`core.message.${status}`)} />
      {status === 'downloading' && (
        <ProgressBar label={t('core.progress')} progress={state.progress} />
      )}
      {(status === 'absent' || status === 'failed') && (
        <Button
          label={t(status === 'failed' ? 'common:retry' : 'core.download')}
          icon={Download}
          isLoading={download.isPending}
          onPress={() => download.mutate()}
        />
      )}
      <SectionTitle title={t('core.credits.title')} />
      <ListGroup>
        {CREDITS.map(name => (
          <ListRow
            key={name}
            label={t(`core.credits.${name}.name`)}
            description={t(`core.credits.${name}.description`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function CoreDictionaryRow() {
  const {t} = useTranslation('dictionaries');
  const {state, label} = useCoreDictionary();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        testID="core-dictionary-row"
        label={t('core.label')}
        value={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('core.label')} onClose={() => setIsOpen(false)}>
          <DictionaryDetails state={state} />
        </Sheet>
      )}
    </>
  );
}
