import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {
  createSentenceSnippet,
  TappableSentence,
  useSaveSnippet,
} from '@features/lookup';
import {Text} from '@ui/components';
import {Dialog, Overlay, Sheet, showSnackbar} from '@ui/overlays';
import {useServices} from '@core/services';

import type {Popup} from '../bridge';
import {getSourceBookDirectory} from '../logic/book';
import {ImageViewer} from './ImageViewer';

interface Props {
  sourceId: string;
  popup: Popup;
  onClose(): void;
}

/** What a note reference, an image, an external link or a screen reader's lookup button opens. */
export function BookPopup({sourceId, popup, onClose}: Props) {
  const {t} = useTranslation('reader');
  const {files} = useServices().platform;
  const {mutate: saveSnippet} = useSaveSnippet(onClose);

  function openUrl(url: string): void {
    onClose();
    Linking.openURL(url).catch(() =>
      showSnackbar({message: t('externalLink.failed')}),
    );
  }

  switch (popup.kind) {
    case 'note':
      return (
        <Sheet title={t('note')} onClose={onClose}>
          {popup.paragraphs.map((text, index) => (
            <TappableSentence key={index} text={text} />
          ))}
        </Sheet>
      );
    case 'sentences':
      return (
        <Sheet title={t('lookUpOnPage')} onClose={onClose}>
          {popup.sentences.map(({sentenceId, text}) => (
            <TappableSentence
              key={sentenceId}
              sentenceId={sentenceId}
              text={text}
              longPressAction={{
                label: t('selection.saveSnippet'),
                onPress: () =>
                  saveSnippet(createSentenceSnippet(sentenceId, text)),
              }}
            />
          ))}
        </Sheet>
      );
    case 'image':
      return (
        <Overlay onRequestClose={onClose}>
          <ImageViewer
            uri={files.getUri(
              `${getSourceBookDirectory(sourceId)}/${popup.path}`,
            )}
            description={popup.description}
            onClose={onClose}
          />
        </Overlay>
      );
    case 'externalLink':
      return (
        <Dialog
          title={t('externalLink.title')}
          message={t('externalLink.message')}
          confirmLabel={t('externalLink.open')}
          onConfirm={() => openUrl(popup.url)}
          onCancel={onClose}
        >
          <Text variant="label" numberOfLines={4}>
            {popup.url}
          </Text>
        </Dialog>
      );
  }
}
