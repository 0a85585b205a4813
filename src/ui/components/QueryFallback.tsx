import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';
import {ScreenScrollView} from './Screen';

interface Props {
  query: {isError: boolean; refetch(): unknown};
}

/** The body of a screen whose `query` has no data yet: loading, or failed with Retry. */
export function QueryFallback({query}: Props) {
  return (
    <ScreenScrollView>
      {query.isError ? (
        <ErrorState onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </ScreenScrollView>
  );
}
