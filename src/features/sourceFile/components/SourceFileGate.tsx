import type {PropsWithChildren, ReactNode} from 'react';

import {Screen, ScreenScrollView, StackHeader} from '@ui/components';
import {hasFile, isServedByLink, type SourceSummary} from '@core/corpus';
import {useServices} from '@core/services';
import {getFileStatus, isUnplayable} from '@core/sourceFiles';

import {useRequiredFile} from '../logic/useSourceFile';
import {AbsentFile} from './AbsentFile';
import {UnplayableFile} from './UnplayableFile';

interface Props {
  /** Must come from a query that stays current. */
  source: SourceSummary;
  /** Rendered under the header while the file is absent. */
  toolbar?: ReactNode;
}

/** Renders `children` once the Source's file is on the phone or can stream, and until then a screen that gets it. */
export function SourceFileGate({
  source,
  toolbar,
  children,
}: PropsWithChildren<Props>) {
  useRequiredFile(source);
  const isUsable = !isUnplayable(useServices().platform, source);
  const isAvailable = source.cacheState === 'cached' || isServedByLink(source);
  if (!hasFile(source) || (isAvailable && isUsable)) {
    return children;
  }
  return (
    <Screen testID="source-file-gate">
      <StackHeader title={source.title} />
      {toolbar}
      <ScreenScrollView>
        {isUsable || getFileStatus(source, false) === 'missing' ? (
          <AbsentFile source={source} />
        ) : (
          <UnplayableFile source={source} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
