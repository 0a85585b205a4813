import {useQuery} from '@tanstack/react-query';

import {QUERY_TABLES} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount, useServices} from '@core/services';
import {
  listGlosses,
  type SentencePart,
  type TextSelection,
  translateSelection,
} from '@core/translation';

export function useGlosses(parts: SentencePart[]) {
  const {data: glosses = []} = useDatabaseQuery({
    queryKey: ['translation', 'glosses', parts],
    tables: QUERY_TABLES.reading,
    read: database => listGlosses(database, parts),
  });
  return glosses;
}

export function useSelectionTranslationQuery(selection: TextSelection) {
  const {api} = useServices();
  const {database} = useAccount();
  return useQuery({
    queryKey: ['translation', 'selection', selection],
    queryFn: () => translateSelection(database, api, selection),
  });
}
