import {useTranslation} from 'react-i18next';

import {Screen, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {ContentsList} from '../components/ContentsList';
import {findOutlineEntry} from './outline';

export function PdfContentsScreen({
  navigation,
  route,
}: ScreenProps<'PdfContents'>) {
  const {t} = useTranslation('reader');
  const {sourceId, outline, currentPage} = route.params;
  return (
    <Screen testID="pdf-contents-screen">
      <StackHeader title={t('contents.title')} />
      <ContentsList
        entries={outline}
        currentEntry={findOutlineEntry(outline, currentPage)}
        formatLocation={({page}) => String(page)}
        onSelect={({page}) =>
          navigation.popTo(
            'Reader',
            {sourceId, selectedPage: page},
            {merge: true},
          )
        }
      />
    </Screen>
  );
}
