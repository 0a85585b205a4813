import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '@ui/components';
import {ChoiceSheet} from '@ui/overlays';
import {PHRASE_SORT_MODES, type PhraseSortMode} from '@core/corpus';

interface Props {
  sortMode: PhraseSortMode;
  onChange(sortMode: PhraseSortMode): void;
}

export function SortButton({sortMode, onChange}: Props) {
  const {t} = useTranslation('phrases');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon={ArrowDownWideNarrow}
        label={t('sort.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('sort.title')}
          values={PHRASE_SORT_MODES}
          selectedValue={sortMode}
          getLabel={mode => t(`sort.${mode}`)}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
