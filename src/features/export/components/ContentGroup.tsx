import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Quote from 'lucide-react-native/icons/quote';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow} from '@ui/components';
import {ChoiceSheet} from '@ui/overlays';
import {PHRASE_SORT_MODES, type PhraseSortMode} from '@core/corpus';

import type {Scope} from '../logic/useScopes';

interface Props {
  scopes: Scope[];
  scope: Scope;
  sortMode: PhraseSortMode;
  onChange(
    changes: {scopeName: Scope['name']} | {sortMode: PhraseSortMode},
  ): void;
}

/** Chooses which Phrases to export, and in what order. */
export function ContentGroup({scopes, scope, sortMode, onChange}: Props) {
  const {t} = useTranslation(['export', 'phrases']);
  const [openSheet, setOpenSheet] = useState<'scope' | 'order' | null>(null);
  const getScopeLabel = ({name, count}: Scope) =>
    t('scope.label', {name: t(`scope.${name}`), phraseCount: count});
  const getSortLabel = (mode: PhraseSortMode) => t(`phrases:sort.${mode}`);
  return (
    <>
      <ListGroup>
        <ListRow
          testID="export-scope-row"
          role="button"
          icon={Quote}
          tone="accent"
          label={t('scope.title')}
          value={getScopeLabel(scope)}
          onPress={() => setOpenSheet('scope')}
        />
        <ListRow
          role="button"
          icon={ArrowDownWideNarrow}
          tone="accent"
          label={t('order')}
          value={getSortLabel(sortMode)}
          onPress={() => setOpenSheet('order')}
        />
      </ListGroup>
      {openSheet === 'scope' && (
        <ChoiceSheet
          title={t('scope.title')}
          values={scopes}
          selectedValue={scope}
          getLabel={getScopeLabel}
          onSelect={({name}) => onChange({scopeName: name})}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'order' && (
        <ChoiceSheet
          title={t('order')}
          values={PHRASE_SORT_MODES}
          selectedValue={sortMode}
          getLabel={getSortLabel}
          onSelect={mode => onChange({sortMode: mode})}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
