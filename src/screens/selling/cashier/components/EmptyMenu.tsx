import {useTranslation} from 'react-i18next';

import {Button, EmptyState} from '../../../../components';
import {useAppNavigation} from '../../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../../navigation/useCanOpen';

export function EmptyMenu({onCustomAmountPress}: {onCustomAmountPress(): void}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canAddProducts = useCanOpen()('ProductEdit');
  return (
    <EmptyState
      title={t('selling.cashier.empty.title')}
      message={t(
        canAddProducts ? 'selling.cashier.empty.message' : 'selling.cashier.empty.askOwner',
      )}>
      {canAddProducts && (
        <Button
          icon="plus"
          label={t('selling.cashier.empty.addProduct')}
          onPress={() => navigate('ProductEdit')}
        />
      )}
      <Button
        variant="tinted"
        icon="dialpad"
        label={t('selling.cart.customAmount')}
        onPress={onCustomAmountPress}
      />
    </EmptyState>
  );
}
