import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../../../components';
import {selectStore} from '../../../../features/settings/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {usePhotoUri} from '../../../../hooks/usePhotoUri';
import {QrModal} from './QrModal';

/** Shows the stall's QR picture to the customer. It draws nothing while the phone has no picture. */
export function QrButton({amount, isCompact = false}: {amount: number; isCompact?: boolean}) {
  const {t} = useTranslation();
  const uri = usePhotoUri(useAppSelector(state => selectStore(state).qrPhotoId));
  const [isOpen, setIsOpen] = useState(false);
  if (!uri) {
    return null;
  }
  const buttonProps = {
    icon: 'qrcode',
    label: t('selling.payment.showQr'),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isCompact ? (
        <IconButton variant="primary" {...buttonProps} />
      ) : (
        <Button variant="tinted" {...buttonProps} />
      )}
      {isOpen && <QrModal uri={uri} amount={amount} onClose={() => setIsOpen(false)} />}
    </>
  );
}
