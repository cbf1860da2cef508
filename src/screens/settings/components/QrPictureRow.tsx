import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {AppText, ListRow, PhotoSourceSheet} from '../../../components';
import {usePhotoUri} from '../../../hooks/usePhotoUri';
import {toPhotoDataUri} from '../../../models/photo';
import type {Photo} from '../../../services/types';
import {LIGHT_COLORS, RADII} from '../../../theme';

/** A dense payment code that fills half of the picture still gets about 7 pixels a module. */
const QR_MAX_SIDE_PIXELS = 1024;

/** The stored picture, or one that was picked and is not saved yet. */
export interface QrPicture {
  photoId?: string;
  pickedPhoto?: Photo;
}

interface QrPictureRowProps {
  picture: QrPicture;
  onChange(picture: QrPicture): void;
}

export function QrPictureRow({picture: {photoId, pickedPhoto}, onChange}: QrPictureRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const storedUri = usePhotoUri(photoId);
  const uri = pickedPhoto ? toPhotoDataUri(pickedPhoto) : storedUri;
  const hasPicture = Boolean(photoId ?? pickedPhoto);
  return (
    <>
      <ListRow
        icon={uri ? undefined : 'qrcode'}
        leading={<Image aria-hidden source={{uri}} resizeMode="contain" style={styles.thumbnail} />}
        title={t('settings.store.qr')}
        subtitle={t(hasPicture ? 'settings.store.qrChange' : 'settings.store.qrAdd')}
        onPress={() => setIsOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isOpen}
        title={t('settings.store.qr')}
        maxSidePixels={QR_MAX_SIDE_PIXELS}
        onPick={photo => onChange({pickedPhoto: photo})}
        onRemove={hasPicture ? () => onChange({}) : undefined}
        onClose={() => setIsOpen(false)}>
        <AppText variant="secondary">{t('settings.store.qrHint')}</AppText>
      </PhotoSourceSheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 40,
    height: 40,
    borderRadius: RADII.badge,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
