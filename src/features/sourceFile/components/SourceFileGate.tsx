import type {PropsWithChildren, ReactNode} from 'react';

import {Screen, ScreenScrollView, StackHeader} from '@ui/components';
import {hasFile, type SourceSummary} from '@core/corpus';

import {useRequiredFile} from '../logic/useSourceFile';
import {AbsentFile} from './AbsentFile';

interface Props {
  /** Must come from a query that stays current. */
  source: SourceSummary;
  /** Rendered under the header while the file is absent. */
  toolbar?: ReactNode;
}

/** Renders `children` once the Source's file is on the phone, and until then a screen that gets it. */
export function SourceFileGate({
  source,
  toolbar,
  children,
}: PropsWithChildren<Props>) {
  useRequiredFile(source);
  if (!hasFile(source) || source.cacheState === 'cached') {
    return children;
  }
  return (
    <Screen testID="source-file-gate">
      <StackHeader title={source.title} />
      {toolbar}
      <ScreenScrollView>
        <AbsentFile source={source} />
      </ScreenScrollView>
    </Screen>
  );
}
