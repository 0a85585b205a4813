import {MAX_TITLE_LENGTH} from '@phrasetrail/corpus';
import {truncateText} from '@phrasetrail/text';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuList, Sheet} from '@ui/overlays';
import {extractLink, getLinkHost} from '@core/links';
import {usePushScreen} from '@core/navigation';
import type {SharedText} from '@core/platform';
import {useServices} from '@core/services';

import {SharedItems} from './SharedItems';

const LINK_KINDS = [
  {name: 'article', icon: FileText, screen: 'PasteText'},
  {name: 'media', icon: Clapperboard, screen: 'VideoLink'},
] as const;

/** Opens text in Paste text. For a link, it first asks what the link leads to. */
export function SharedTextOpener({sharedText}: {sharedText: SharedText}) {
  const {t} = useTranslation('incoming');
  const {shareInbox} = useServices().platform;
  const pushScreen = usePushScreen();
  const url = extractLink(sharedText.text);

  useEffect(() => {
    if (url === null) {
      shareInbox.removeText(sharedText);
      pushScreen('PasteText', {
        folderId: null,
        text: sharedText.text,
        title: truncateText(sharedText.title, MAX_TITLE_LENGTH),
      });
    }
  }, [pushScreen, shareInbox, sharedText, url]);

  if (url === null) {
    return null;
  }
  const items = LINK_KINDS.map(({name, icon, screen}) => ({
    icon,
    label: t(`links.${name}.title`),
    description: t(`links.${name}.description`),
    onPress: () => pushScreen(screen, {folderId: null, text: url}),
  }));
  return (
    <Sheet title={t('title')} onClose={() => shareInbox.removeText(sharedText)}>
      <SharedItems
        kind="link"
        items={[{name: getLinkHost(url), detail: url}]}
      />
      <MenuList items={items} />
    </Sheet>
  );
}
