import {useTranslation} from 'react-i18next';

import {SortMenuButton} from '@ui/overlays';
import {PHRASE_SORT_MODES, type PhraseSortMode} from '@core/corpus';

interface Props {
  sortMode: PhraseSortMode;
  onChange(sortMode: PhraseSortMode): void;
}

export function SortButton({sortMode, onChange}: Props) {
  const {t} = useTranslation('phrases');
  return (
    <SortMenuButton
      title={t('sort.title')}
      values={PHRASE_SORT_MODES}
      selectedValue={sortMode}
      getLabel={mode => t(`sort.${mode}`)}
      onSelect={onChange}
    />
  );
}
