import {Banner} from '../../../components';
import type {UnitLabel} from '../../../models/types';
import {useProductText} from '../useProductText';

interface ProfitLineProps {
  price: number | undefined;
  cost: number | undefined;
  unitLabel: UnitLabel;
}

/** Draws nothing until both amounts are known and valid. */
export function ProfitLine({price, cost, unitLabel}: ProfitLineProps) {
  const {describeProfit} = useProductText();
  if (price === undefined || cost === undefined || price < 0 || cost < 0) {
    return null;
  }
  const message = describeProfit(price, cost, unitLabel);
  if (price === cost) {
    return <Banner tone="warning" icon="trending-neutral" message={message} />;
  }
  return price > cost ? (
    <Banner tone="success" icon="trending-up" message={message} />
  ) : (
    <Banner tone="danger" icon="trending-down" message={message} />
  );
}
