import {Badge} from './Badge';

export function TrendBadge({percent}: {percent: number}) {
  return percent < 0 ? (
    <Badge tone="danger" icon="trending-down" label={`−${-percent}%`} />
  ) : (
    <Badge tone="success" icon="trending-up" label={`+${percent}%`} />
  );
}
