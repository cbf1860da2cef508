import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {useAction} from '../hooks/useAction';
import {MAX_PHOTO_BYTE_COUNT} from '../models/limits';
import {countPhotoBytes} from '../models/photo';
import type {Photo, PhotoSource} from '../services/types';
import {Banner} from './Banner';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Row} from './Stack';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  title: string;
  maxSidePixels: number;
  /** The sheet closes once this settles. If it throws, the sheet stays open and shows the error. */
  onPick(photo: Photo): unknown;
  /** Omit it while there is no photo to remove. */
  onRemove?(): unknown;
  onClose(): void;
  /** Drawn under the buttons. */
  children?: ReactNode;
  footer?: ReactNode;
}

export function PhotoSourceSheet({isOpen, ...props}: PhotoSourceSheetProps) {
  return isOpen ? <OpenPhotoSourceSheet {...props} /> : null;
}

function OpenPhotoSourceSheet({
  maxSidePixels,
  onPick,
  onRemove,
  children,
  ...sheetProps
}: Omit<PhotoSourceSheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const {photoPicker} = useServices();
  const {runAction} = useAction();
  const [hint, setHint] = useState<string>();

  async function pickPhoto(source: PhotoSource) {
    setHint(undefined);
    const result = await photoPicker.pick(source, maxSidePixels);
    if (result.status !== 'picked') {
      setHint(
        result.status === 'cancelled' ? undefined : t(`products.photo.${result.status}.${source}`),
      );
    } else if (countPhotoBytes(result.photo) > MAX_PHOTO_BYTE_COUNT) {
      setHint(t('errors.action.photoTooLarge'));
    } else {
      await onPick(result.photo);
      sheetProps.onClose();
    }
  }

  async function removePhoto() {
    await onRemove?.();
    sheetProps.onClose();
  }

  return (
    <Sheet isOpen {...sheetProps}>
      <Row gap={8} align="stretch">
        <Button
          flex={1}
          variant="tinted"
          icon="camera-outline"
          label={t('products.photo.camera')}
          onPress={() => runAction(() => pickPhoto('camera'))}
        />
        <Button
          flex={1}
          variant="tinted"
          icon="image-outline"
          label={t('products.photo.gallery')}
          onPress={() => runAction(() => pickPhoto('gallery'))}
        />
      </Row>
      {hint ? <Banner message={hint} /> : null}
      {onRemove && (
        <Button
          variant="dangerTinted"
          size="small"
          icon="image-remove-outline"
          label={t('products.photo.remove')}
          onPress={() => runAction(removePhoto)}
        />
      )}
      {children}
    </Sheet>
  );
}
