import {truncateText} from '@phrasetrail/text';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import Captions from 'lucide-react-native/icons/captions';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';

import {useMediaSources} from '@features/import';
import {formatFileSize} from '@features/sourceFile';
import {Button, Text} from '@ui/components';
import {type MenuItem, MenuList, Sheet, useCloseSheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {PickedFile} from '@core/platform';
import {useServices} from '@core/services';

import {type Destination, listDestinations} from '../logic/destinations';
import {useOpenDestination} from '../logic/useOpenDestination';
import {SharedItems} from './SharedItems';

const MAX_FILE_NAME_LENGTH = 24;
const ICONS = {
  source: BookOpen,
  subtitles: Captions,
  wordList: ListChecks,
  dictionary: BookA,
};

function SingleAction({label, description, icon, onPress}: MenuItem) {
  const {tw} = useTheme();
  const closeSheet = useCloseSheet();
  return (
    <>
      <Button icon={icon} label={label} onPress={() => closeSheet(onPress)} />
      <Text variant="caption" color="text-muted" style={tw`text-center`}>
        {description}
      </Text>
    </>
  );
}

export function SharedFilesSheet({files}: {files: PickedFile[]}) {
  const {t} = useTranslation('incoming');
  const {shareInbox} = useServices().platform;
  const {needsSignIn, openDestination} = useOpenDestination(files);
  const mediaSources = useMediaSources();
  if (mediaSources.isPending) {
    return null;
  }

  function describeDestination(destination: Destination<PickedFile>): string {
    const count = destination.files.length;
    if (needsSignIn(destination)) {
      return t('signInRequired');
    }
    if (count === files.length) {
      return t(`destinations.${destination.name}.description`);
    }
    const fileName = truncateText(
      destination.files[0]?.name ?? '',
      MAX_FILE_NAME_LENGTH,
    );
    return count === 1
      ? t('oneFile', {fileName})
      : t('someFiles', {fileName, otherCount: count - 1});
  }

  const items = listDestinations(files, {
    hasMediaSources: Boolean(mediaSources.data?.length),
  }).map(destination => ({
    icon: ICONS[destination.name],
    label: t(`destinations.${destination.name}.title`),
    description: describeDestination(destination),
    onPress: () => openDestination(destination),
  }));
  const singleItem = items.length === 1 ? items[0] : undefined;
  return (
    <Sheet title={t('title')} onClose={shareInbox.clearFiles}>
      <SharedItems
        kind="file"
        items={files.map(({name, size}) => ({
          name,
          detail: size === null ? null : formatFileSize(size),
        }))}
      />
      {singleItem ? (
        <SingleAction {...singleItem} />
      ) : (
        <MenuList items={items} />
      )}
    </Sheet>
  );
}
