import {useRef, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import Pdf, {type TableContent} from 'react-native-pdf';

import type {PdfOutlineEntry, PdfViewProps} from '@core/platform';

import {getFileUrl} from './paths';

/** Both platforms send this text, and no error code. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';
const MAX_SCALE = 5;

const styles = StyleSheet.create({container: {flex: 1}});
// Any change of a native prop reloads the file, so this cannot follow the theme.
const PDF_STYLE = {flex: 1, backgroundColor: 'transparent'};

function flattenOutline(items: TableContent[], depth = 0): PdfOutlineEntry[] {
  return items.flatMap(({title, pageIdx, children}) => [
    // iOS sends `pageIdx` as a string, and Android omits a missing title.
    {title: (title ?? '').trim(), page: Number(pageIdx) + 1, depth},
    ...flattenOutline(children, depth + 1),
  ]);
}

/** `items` is a string if the library could not parse it. */
function parseOutline(items: TableContent[] | undefined, pageCount: number) {
  return flattenOutline(Array.isArray(items) ? items : []).filter(
    ({title, page}) => title !== '' && page >= 1 && page <= pageCount,
  );
}

const renderEmptyView = () => <View />;

export function NativePdfView({
  path,
  password,
  initialPage,
  onLoad,
  onError,
  onPageChange,
  onTap,
}: PdfViewProps) {
  const pageRef = useRef(initialPage);
  const isOpeningRef = useRef(true);
  const [layout, setLayout] = useState<{size: string; page: number}>();

  // iOS returns to the `page` prop on each resize, so a resize remounts at the current page.
  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    const size = `${nativeEvent.layout.width}x${nativeEvent.layout.height}`;
    if (size !== layout?.size) {
      isOpeningRef.current = true;
      setLayout({size, page: pageRef.current});
    }
  }

  function handlePageChange(page: number): void {
    // iOS reports page 1 before it moves to the `page` prop.
    if (isOpeningRef.current && page === 1) {
      return;
    }
    isOpeningRef.current = false;
    if (page !== pageRef.current) {
      pageRef.current = page;
      onPageChange(page);
    }
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {layout && (
        <Pdf
          key={layout.size}
          source={{uri: getFileUrl(path)}}
          password={password ?? ''}
          page={layout.page}
          horizontal
          enablePaging
          maxScale={MAX_SCALE}
          showsHorizontalScrollIndicator={false}
          style={PDF_STYLE}
          renderActivityIndicator={renderEmptyView}
          onLoadComplete={(pageCount, _path, _size, items) =>
            onLoad({pageCount, outline: parseOutline(items, pageCount)})
          }
          onError={({message}) =>
            onError(
              message === PASSWORD_ERROR_MESSAGE
                ? 'passwordRejected'
                : 'unreadable',
            )
          }
          onPageChanged={handlePageChange}
          onPageSingleTap={() => onTap()}
        />
      )}
    </View>
  );
}
