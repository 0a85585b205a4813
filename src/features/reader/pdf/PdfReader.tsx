import {useTranslation} from 'react-i18next';

import {SourceFileGate} from '@features/sourceFile';
import {Screen, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';

import type {TextPosition} from '../bridge';
import {SourceReader} from '../components/SourceReader';
import {PagesReader} from './PagesReader';
import {useSentencePageQuery} from './queries';
import {usePdfPosition} from './usePdfPosition';
import {ViewSwitch} from './ViewSwitch';

function SentencePage({
  sourceId,
  sentenceIndex,
}: {
  sourceId: string;
  sentenceIndex: number;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation('pdf');
  const page = useSentencePageQuery(sourceId, sentenceIndex).data;
  return (
    <Text
      testID="original-page"
      variant="caption"
      color="text-muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={tw`shrink`}
    >
      {page !== undefined && t('page', {page})}
    </Text>
  );
}

interface Props {
  source: Source;
  /** The position in the Sentence that a card or an Occurrence links to. */
  linkedPosition: TextPosition | null;
}

/** Shows a PDF as reflowed text or as its original pages. Only the pages need the file. */
export function PdfReader({source, linkedPosition}: Props) {
  const position = usePdfPosition(source, linkedPosition);
  const {page, textPosition, isReading, switchView} = position;

  if (page === undefined) {
    return (
      <Screen testID="reader-screen">
        <SourceReader
          source={source}
          linkedPosition={isReading ? null : linkedPosition}
          initialPosition={textPosition}
          toolbar={
            <ViewSwitch view="text" onSwitch={switchView}>
              <SentencePage
                sourceId={source.id}
                sentenceIndex={textPosition.sentenceIndex}
              />
            </ViewSwitch>
          }
          onMove={position.moveInText}
          onReadFromHere={position.startReadingText}
        />
      </Screen>
    );
  }

  const toolbar = source.isReadable && (
    <ViewSwitch view="pages" onSwitch={switchView} />
  );
  return (
    <SourceFileGate source={source} toolbar={toolbar}>
      <Screen testID="reader-screen">
        <PagesReader
          source={source}
          page={page}
          toolbar={toolbar}
          onMove={position.moveToPage}
          onReadFromHere={isReading ? undefined : position.startReadingPage}
        />
      </Screen>
    </SourceFileGate>
  );
}
