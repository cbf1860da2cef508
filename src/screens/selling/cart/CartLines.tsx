import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Divider} from '../../../components';
import {removeCartLine, updateCartLine} from '../../../features/cart/thunks';
import type {AppThunk} from '../../../features/types';
import {listAddedLines, type Cart} from '../../../models/cart';
import {QuantitySheet} from '../components/QuantitySheet';
import {useCartEdit} from '../useCartEdit';
import {CartLineRow} from './CartLineRow';

export function CartLines({cart}: {cart: Cart}) {
  const {t} = useTranslation();
  const editCart = useCartEdit();
  const [editedLineId, setEditedLineId] = useState<string>();
  const editedLine = cart.lines.find(line => line.id === editedLineId);
  const addedLines = cart.savedOrder ? listAddedLines(cart) : [];
  const closeSheet = () => setEditedLineId(undefined);

  async function submitEdit(edit: AppThunk) {
    if (await editCart(edit)) {
      closeSheet();
    }
  }

  if (cart.lines.length === 0) {
    return <Banner tone="neutral" message={t('selling.cart.noLinesLeft')} />;
  }
  return (
    <View>
      {cart.lines.map((line, index) => (
        <View key={line.id}>
          {index > 0 && <Divider />}
          <CartLineRow line={line} isAdded={addedLines.includes(line)} onEdit={setEditedLineId} />
        </View>
      ))}
      {editedLine && (
        <QuantitySheet
          line={editedLine}
          onSubmit={values => submitEdit(updateCartLine(editedLine.id, values))}
          onRemove={() => submitEdit(removeCartLine(editedLine.id))}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
