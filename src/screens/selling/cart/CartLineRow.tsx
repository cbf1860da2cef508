import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Badge, Chip, Row, Stepper, SwipeActions, Touchable} from '../../../components';
import {selectOversoldStock} from '../../../features/cart/selectors';
import {removeCartLine, stepCartLineQuantity} from '../../../features/cart/thunks';
import {useAppSelector} from '../../../hooks/redux';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {useStockText} from '../../../hooks/useStockText';
import {isMeasured, THOUSANDTHS_PER_UNIT} from '../../../models/quantity';
import {getLineStockId} from '../../../models/stock';
import type {Line} from '../../../models/types';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {useCartEdit} from '../useCartEdit';

/** A longer total would leave the name no room, so it moves below the name. */
const MAX_INLINE_TOTAL_LENGTH = 7;

interface CartLineRowProps {
  line: Line;
  /** The line is an unsaved addition to an open order. */
  isAdded: boolean;
  onEdit(lineId: string): void;
}

export const CartLineRow = memo(function CartLineRowContent({
  line,
  isAdded,
  onEdit,
}: CartLineRowProps) {
  const {t} = useTranslation();
  const editCart = useCartEdit();
  const {isNarrow} = useLayout();
  const {formatAmount, formatQuantity} = useMoney();
  const formatStock = useStockText();
  const oversoldStock = useAppSelector(state => selectOversoldStock(state, getLineStockId(line)));
  const options = [line.variantName ?? [], line.modifierNames ?? []].flat().join(', ');
  const total = formatAmount(line.lineTotal);
  const stockWarning =
    oversoldStock === undefined ? '' : formatStock(oversoldStock, line.unitLabel);
  const description = [line.name, options, line.note, total, stockWarning]
    .filter(Boolean)
    .join(', ');
  const isTotalInline = !isNarrow && total.length <= MAX_INLINE_TOTAL_LENGTH;

  return (
    <SwipeActions
      actions={[
        {
          label: t('common.remove'),
          icon: 'trash-can-outline',
          tone: 'danger',
          onPress: () => editCart(removeCartLine(line.id)),
        },
      ]}>
      <Row gap={8} style={styles.row}>
        <Touchable
          aria-label={t('selling.cart.editLine', {description})}
          onPress={() => onEdit(line.id)}
          style={styles.description}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {line.name}
          </AppText>
          {options ? (
            <AppText variant="secondary" numberOfLines={2}>
              {options}
            </AppText>
          ) : null}
          {line.note ? (
            <AppText variant="secondary" numberOfLines={2}>
              {line.note}
            </AppText>
          ) : (
            !options && (
              <AppText variant="secondary" color="primaryText">
                {t('selling.cart.addNote')}
              </AppText>
            )
          )}
          {!isTotalInline && <AppText variant="control">{total}</AppText>}
          {isAdded && <Badge label={t('selling.cart.newLine')} />}
          {stockWarning ? <Badge tone="warning" icon="alert-outline" label={stockWarning} /> : null}
        </Touchable>
        {isMeasured(line.unitLabel) ? (
          <Chip
            trailingIcon="pencil-outline"
            label={formatQuantity(line.quantityThousandths, line.unitLabel)}
            onPress={() => onEdit(line.id)}
          />
        ) : (
          <Stepper
            label={line.name}
            value={formatQuantity(line.quantityThousandths)}
            onDecrease={() => editCart(stepCartLineQuantity(line.id, -THOUSANDTHS_PER_UNIT))}
            onIncrease={() => editCart(stepCartLineQuantity(line.id, THOUSANDTHS_PER_UNIT))}
          />
        )}
        {isTotalInline && (
          <AppText variant="bodyStrong" align="right" style={styles.total}>
            {total}
          </AppText>
        )}
      </Row>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  description: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
  },
  total: {minWidth: 64, flexShrink: 0},
});
