import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  getProductAppearance,
  Icon,
  PhotoSourceSheet,
  ProductThumbnail,
  Touchable,
} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {toPhotoDataUri} from '../../../models/photo';
import {RADII, type Colors} from '../../../theme';
import type {ProductForm} from '../useProductForm';
import {IconPicker} from './IconPicker';

/** Sharp on a tile, and under the 500 KB limit even as a PNG, which the picker does not compress. */
const PHOTO_SIDE_PIXELS = 420;

export function AppearanceField({form: {control}}: {form: ProductForm}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const name = useWatch({control, name: 'name'});
  const {value, onChange} = useController({control, name: 'appearance'}).field;
  const [isOpen, setIsOpen] = useState(false);
  const {photoId, pickedPhoto, icon, tint} = value;
  const hasPhoto = Boolean(pickedPhoto ?? photoId);
  const product = {name, photoId, icon, tint};
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Touchable aria-label={t('products.appearance.title')} onPress={() => setIsOpen(true)}>
        <ProductThumbnail
          product={product}
          photoUri={pickedPhoto && toPhotoDataUri(pickedPhoto)}
          size={74}
        />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={14} color="onPrimary" />
        </View>
      </Touchable>
      <PhotoSourceSheet
        isOpen={isOpen}
        title={t('products.appearance.title')}
        maxSidePixels={PHOTO_SIDE_PIXELS}
        onPick={photo => onChange({icon, tint, pickedPhoto: photo})}
        onRemove={hasPhoto ? () => onChange({icon, tint}) : undefined}
        onClose={closeSheet}
        footer={!hasPhoto && <Button label={t('common.done')} onPress={closeSheet} />}>
        {!hasPhoto && <IconPicker value={getProductAppearance(product)} onChange={onChange} />}
      </PhotoSourceSheet>
    </>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    cameraBadge: {
      position: 'absolute',
      right: -6,
      bottom: -6,
      padding: 6,
      borderWidth: 2,
      borderRadius: RADII.pill,
      borderColor: colors.background,
      backgroundColor: colors.primary,
    },
  });
