import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Column, ProductThumbnail, Row, Stepper, TextField} from '../../../../components';
import {selectModifierGroupsById} from '../../../../features/catalog/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useAction} from '../../../../hooks/useAction';
import {useMoney} from '../../../../hooks/useMoney';
import {calculateUnitPrice} from '../../../../models/line';
import {
  getLowestPrice,
  listDefaultOptionIds,
  listModifierGroups,
  listSelectedOptions,
  listVariantChoices,
} from '../../../../models/productOptions';
import {isMeasured, THOUSANDTHS_PER_UNIT} from '../../../../models/quantity';
import type {Line, Product} from '../../../../models/types';
import {EntrySheet} from '../../components/EntrySheet';
import {QuantitySheet} from '../../components/QuantitySheet';
import {useNoteField} from '../../useNoteField';
import {useAddProduct} from '../useAddProduct';
import {ModifierPicker} from './ModifierPicker';
import {VariantPicker} from './VariantPicker';

/** Takes a product's variant, modifiers, note and quantity. A weight or length uses the keypad. */
export function ProductSheet({product, onClose}: {product: Product; onClose(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {runAction, isBusy} = useAction();
  const addProduct = useAddProduct();
  const groups = listModifierGroups(product, useAppSelector(selectModifierGroupsById));
  const [variant, setVariant] = useState(listVariantChoices(product)[0]);
  const [optionIds, setOptionIds] = useState(() => listDefaultOptionIds(groups));
  const [pieceCount, setPieceCount] = useState(1);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const noteField = useNoteField();
  const modifiers = listSelectedOptions(groups, optionIds);
  const unitPrice = calculateUnitPrice(product, {variant, modifiers});
  const {name, unitLabel, variants} = product;
  const hasOptions = variants.length + groups.length > 0;
  const usesKeypad = isMeasured(unitLabel);
  const lowestPrice = formatMoney(getLowestPrice(product)) + (usesKeypad ? `/${unitLabel}` : '');

  async function addLine(values: Pick<Line, 'quantityThousandths' | 'note'>) {
    if (await addProduct(product, {variant, modifiers, ...values})) {
      onClose();
    }
  }

  const renderQuantitySheet = (onCancel: () => void) => (
    <QuantitySheet line={{name, unitLabel, unitPrice}} onSubmit={addLine} onClose={onCancel} />
  );

  if (usesKeypad && !hasOptions) {
    return renderQuantitySheet(onClose);
  }

  const footer = usesKeypad ? (
    <Button label={t('selling.cashier.enterQuantity')} onPress={() => setIsKeypadOpen(true)} />
  ) : (
    <Row>
      <Stepper
        label={name}
        value={String(pieceCount)}
        canDecrease={pieceCount > 1}
        onDecrease={() => setPieceCount(pieceCount - 1)}
        onIncrease={() => setPieceCount(pieceCount + 1)}
      />
      <Button
        flex={1}
        label={t('selling.cashier.addFor', {amount: formatMoney(unitPrice * pieceCount)})}
        isDisabled={!noteField.isValid}
        isBusy={isBusy}
        onPress={() =>
          runAction(() =>
            addLine({quantityThousandths: pieceCount * THOUSANDTHS_PER_UNIT, note: noteField.note}),
          )
        }
      />
    </Row>
  );

  return (
    <EntrySheet
      leading={<ProductThumbnail product={product} />}
      title={name}
      subtitle={hasOptions ? t('selling.cashier.fromPrice', {amount: lowestPrice}) : lowestPrice}
      hasTypedText={noteField.isEdited}
      onClose={onClose}
      footer={footer}>
      <Column gap={16}>
        {variants.length > 0 && (
          <VariantPicker product={product} selectedVariant={variant} onSelect={setVariant} />
        )}
        {groups.map(group => (
          <ModifierPicker
            key={group.id}
            group={group}
            selectedIds={optionIds}
            onChange={setOptionIds}
          />
        ))}
        {!usesKeypad && <TextField {...noteField.fieldProps} />}
      </Column>
      {isKeypadOpen && renderQuantitySheet(() => setIsKeypadOpen(false))}
    </EntrySheet>
  );
}
