import {useMutation} from '@tanstack/react-query';
import BookA from 'lucide-react-native/icons/book-a';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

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

const BADGES = {
  absent: {icon: Download, tone: 'yellow'},
  downloading: {icon: Download, tone: 'neutral'},
  ready: {icon: CircleCheck, tone: 'accent'},
  failed: {icon: CircleAlert, tone: 'coral'},
} as const;
const CREDITS = ['ecdict', 'wordNet', 'cmudict'] as const;

function DictionaryDetails({state}: {state: CoreLexiconState}) {
  const {t} = useTranslation(['settings', 'common']);
  const {coreLexicon} = useServices();
  const download = useMutation({mutationFn: () => coreLexicon.update()});
  const {status} = state;
  return (
    <>
      <Notice {...BADGES[status]} message={t(`dictionary.message.${status}`)} />
      {status === 'downloading' && (
        <ProgressBar
          label={t('dictionary.progress')}
          progress={state.progress}
        />
      )}
      {(status === 'absent' || status === 'failed') && (
        <Button
          label={t(
            status === 'failed' ? 'common:retry' : 'dictionary.download',
          )}
          icon={Download}
          isLoading={download.isPending}
          onPress={() => download.mutate()}
        />
      )}
      <SectionTitle title={t('dictionary.credits.title')} />
      <ListGroup>
        {CREDITS.map(name => (
          <ListRow
            key={name}
            label={t(`dictionary.credits.${name}.name`)}
            description={t(`dictionary.credits.${name}.description`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function DictionaryRow() {
  const {t} = useTranslation('settings');
  const state = useStore(useServices().coreLexicon.store);
  const [isOpen, setIsOpen] = useState(false);
  const progress = state.status === 'downloading' ? state.progress : 0;
  return (
    <>
      <ListRow
        testID="dictionary-row"
        label={t('dictionary.label')}
        icon={BookA}
        tone={state.status === 'failed' ? 'coral' : 'neutral'}
        value={t(`dictionary.state.${state.status}`, {
          percent: Math.floor(progress * 100),
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('dictionary.label')} onClose={() => setIsOpen(false)}>
          <DictionaryDetails state={state} />
        </Sheet>
      )}
    </>
  );
}
