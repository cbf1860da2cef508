import {useEffect, useState} from 'react';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {DateRangeSelection} from '../../models/dateRangePresets';
import {createSaleFilter, type SaleKind} from '../../models/saleFilter';
import {useRouteParams} from '../../navigation/useAppNavigation';

const SEARCH_DELAY_MS = 250;

/** The range, kind and search of the transaction list. A link with params replaces all three. */
export function useListControls() {
  const params = useRouteParams<'History'>();
  const [selection, setSelection] = useState<DateRangeSelection>(params?.range ?? 'last7Days');
  const [kind, setKind] = useState<SaleKind>(params?.kind ?? 'all');
  /** Undefined while the search field is closed. */
  const [searchText, setSearchText] = useState<string>();
  const filter = createSaleFilter(kind, useDebouncedValue(searchText ?? '', SEARCH_DELAY_MS));

  function applyView(range: DateRangeSelection, nextKind: SaleKind = 'all') {
    setSelection(range);
    setKind(nextKind);
    setSearchText(undefined);
  }

  useEffect(() => {
    if (params) {
      applyView(params.range, params.kind);
    }
  }, [params]);

  return {selection, setSelection, kind, setKind, searchText, setSearchText, filter, applyView};
}

export type ListControls = ReturnType<typeof useListControls>;
