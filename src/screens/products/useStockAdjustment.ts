import {useState} from 'react';

import {selectStockLevels} from '../../features/stock/selectors';
import type {StockAdjustment} from '../../features/stock/thunks';
import {useAppSelector, useMoneyFormat} from '../../hooks/redux';
import {useKeypadEntry} from '../../hooks/useKeypadEntry';
import {MAX_STOCK_THOUSANDTHS} from '../../models/limits';
import {isMeasured, THOUSANDTHS_PER_UNIT} from '../../models/quantity';
import {
  calculateAdjustmentDelta,
  findLowestStockId,
  listStockIds,
  type AdjustmentMode,
} from '../../models/stock';
import type {Product} from '../../models/types';

type Reason = StockAdjustment['reason'];

/** Holds what the Stock adjust screen asks for. It starts on the variant or the lowest level. */
export function useStockAdjustment(product: Product, variantId: string | undefined) {
  const {locale} = useMoneyFormat();
  const levels = useAppSelector(selectStockLevels);
  const lowestStockId = findLowestStockId(product, levels) ?? product.id;
  const [chosenStockId, setStockId] = useState(variantId ?? lowestStockId);
  const stockId = listStockIds(product).includes(chosenStockId) ? chosenStockId : lowestStockId;
  const [reason, setReason] = useState<Reason>('restock');
  const [correctionMode, setCorrectionMode] = useState<AdjustmentMode>('count');
  const modeByReason: Record<Reason, AdjustmentMode> = {
    restock: 'add',
    waste: 'remove',
    correction: correctionMode,
  };
  const mode = modeByReason[reason];

  const hasDecimals = isMeasured(product.unitLabel);
  const thousandthsPerStep = hasDecimals ? 1 : THOUSANDTHS_PER_UNIT;
  const entry = useKeypadEntry({
    digitCount: hasDecimals ? 3 : 0,
    locale,
    maxValue: MAX_STOCK_THOUSANDTHS / thousandthsPerStep,
  });
  // A count of 0 empties the stock, so it has to be typed.
  const [hasEntry, setHasEntry] = useState(false);
  const levelThousandths = levels[stockId] ?? 0;
  const deltaThousandths = hasEntry
    ? calculateAdjustmentDelta(mode, entry.value * thousandthsPerStep, levelThousandths)
    : 0;

  const adjustment: StockAdjustment = {
    productId: product.id,
    variantId: stockId === product.id ? undefined : stockId,
    deltaThousandths,
    reason,
  };
  const keypadProps = {
    ...entry.keypadProps,
    onKey(key: string) {
      setHasEntry(true);
      entry.keypadProps.onKey(key);
    },
  };

  return {
    adjustment,
    stockId,
    setStockId,
    setReason,
    mode,
    setCorrectionMode,
    levelThousandths,
    entryText: entry.text,
    keypadProps,
  };
}
