import {useEffect, useState} from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

/**
 * Returns a function that requests the next page. The request waits for a
 * running refetch, which `fetchNextPage` would cancel and so keep outdated rows.
 */
export function useNextPage({
  hasNextPage,
  isFetching,
  fetchNextPage,
}: PagedQuery): () => void {
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [fetchNextPage, hasNextPage, isFetching, isRequested]);
  return () => setIsRequested(true);
}
