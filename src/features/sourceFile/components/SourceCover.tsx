import {type ReactNode, useState} from 'react';
import {Image} from 'react-native';

import {useTheme} from '@ui/theme';
import {
  getSourceCoverPath,
  isMediaSource,
  type SourceSummary,
} from '@core/corpus';
import {useServices} from '@core/services';

const BOOK_HEIGHT_RATIO = 1.45;

interface Props {
  source: SourceSummary;
  width: number;
  /** Rendered unless this device has a cover that it can decode. */
  fallback: ReactNode;
}

export function SourceCover({source, width, fallback}: Props) {
  const {tw} = useTheme();
  const {files} = useServices().platform;
  // An id and not a flag, because a list reuses the component for other Sources.
  const [failedSourceId, setFailedSourceId] = useState<string | null>(null);
  if (!source.isCoverCached || failedSourceId === source.id) {
    return fallback;
  }
  return (
    <Image
      testID="source-cover"
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{uri: files.getUri(getSourceCoverPath(source))}}
      // Android otherwise decodes the image at its full size.
      resizeMethod="resize"
      style={[
        tw`rounded-sm border border-outline bg-surface-muted`,
        {
          width,
          height: isMediaSource(source)
            ? width
            : Math.round(width * BOOK_HEIGHT_RATIO),
        },
      ]}
      onError={() => setFailedSourceId(source.id)}
    />
  );
}
