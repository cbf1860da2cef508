import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {usePhotoUri} from '../hooks/usePhotoUri';
import {PRODUCT_TINTS, RADII} from '../theme';
import {Icon} from './Icon';
import {getProductAppearance} from './productAppearance';

interface ProductThumbnailProps {
  product: {name: string; icon?: string; tint?: string; photoId?: string};
  /** Replaces the product's stored photo, as for one that was just picked. */
  photoUri?: string;
  /** The height, and the width unless `style` sets another. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProductThumbnail({product, photoUri, size = 52, style}: ProductThumbnailProps) {
  const {scheme} = useTheme();
  const storedUri = usePhotoUri(product.photoId);
  const uri = photoUri ?? storedUri;
  const {icon, tint} = getProductAppearance(product);
  const {foreground, background} = PRODUCT_TINTS[tint][scheme];
  return (
    <View
      aria-hidden
      style={[styles.frame, {width: size, height: size, backgroundColor: background}, style]}>
      <Icon name={icon} size={Math.round(size * 0.54)} colorValue={foreground} />
      {uri ? <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.square,
  },
});
