import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {type PropsWithChildren, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  ErrorNotice,
  ListGroup,
  LoadingState,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  SectionTitle,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {WordColumns, WordListEntry, WordTable} from '@core/formats';

import {useParsedWords} from '../logic/queries';
import {ColumnChoice} from './ColumnChoice';

const PREVIEW_ROW_COUNT = 3;

function FirstWords({words}: {words: WordListEntry[]}) {
  const {tw} = useTheme();
  const {t} = useTranslation('wordLists', {keyPrefix: 'preview'});
  if (words.length === 0) {
    return <Notice icon={CircleAlert} tone="coral" message={t('noWords')} />;
  }
  return (
    <ListGroup>
      {words.slice(0, PREVIEW_ROW_COUNT).map(({word, definition}, index) => (
        <View
          key={index}
          accessible
          testID="preview-row"
          style={tw`gap-0.5 px-3.5 py-2.5`}
        >
          <Text variant="subheading">{word}</Text>
          <Text
            variant="caption"
            color={definition ? 'text-secondary' : 'text-muted'}
            numberOfLines={2}
          >
            {definition || t('fromLexicon')}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

interface Props {
  table: WordTable;
  errorMessage: string | undefined;
  onImport(columns: WordColumns): void;
}

/** Shows the first words as the chosen columns read them. `children` follow them. */
export function WordListPreview({
  table,
  errorMessage,
  onImport,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const {t} = useTranslation('wordLists', {keyPrefix: 'preview'});
  const [columns, setColumns] = useState(table.likelyColumns);
  const words = useParsedWords(table, columns).data?.words;
  return (
    <>
      <ScreenScrollView>
        {!table.hasWordHeader && <Notice icon={Info} message={t('noHeader')} />}
        <ColumnChoice table={table} columns={columns} onChange={setColumns} />
        <View style={tw`gap-2`}>
          <SectionTitle title={t('title')} />
          {words ? <FirstWords words={words} /> : <LoadingState />}
        </View>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <ErrorNotice message={errorMessage} />
        <Button
          testID="import-word-list-button"
          label={
            words?.length
              ? t('submit', {count: words.length})
              : t('submitEmpty')
          }
          disabled={!words?.length}
          onPress={() => onImport(columns)}
        />
      </ScreenFooter>
    </>
  );
}
