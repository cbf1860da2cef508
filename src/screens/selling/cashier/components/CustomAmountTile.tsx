import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../../components';
import {useStyles} from '../../../../context/ThemeContext';
import {RADII, type Colors} from '../../../../theme';
import {Tile, useTilePictureHeight} from './Tile';

export function CustomAmountTile({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const height = useTilePictureHeight();
  const name = t('selling.cart.customAmount');
  return (
    <Tile
      name={name}
      caption={t('selling.cashier.anyPrice')}
      aria-label={name}
      onPress={() => onPress()}>
      <View style={[styles.picture, {height}]}>
        <Icon name="dialpad" size={height * 0.44} color="primaryText" />
      </View>
    </Tile>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    picture: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.square,
      backgroundColor: colors.primaryTint,
    },
  });
