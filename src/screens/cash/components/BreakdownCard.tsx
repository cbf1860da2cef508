import {useTranslation} from 'react-i18next';

import {Button, Card, ValueRow} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import {listVisibleParts, type CashDay} from '../../../models/cash';

export function BreakdownCard({day, onChangeOpening}: {day: CashDay; onChangeOpening?(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  return (
    <Card>
      {listVisibleParts(day).map(part => (
        <ValueRow
          key={part}
          label={t(`cash.parts.${part}`)}
          value={formatMoney(day.amounts[part])}
          color={day.amounts[part] < 0 ? 'danger' : undefined}
        />
      ))}
      {onChangeOpening && (
        <Button
          size="small"
          variant="neutral"
          icon="pencil-outline"
          label={t('cash.changeOpening')}
          onPress={onChangeOpening}
        />
      )}
    </Card>
  );
}
