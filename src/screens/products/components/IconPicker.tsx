import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Icon,
  PRODUCT_ICONS,
  Row,
  SectionLabel,
  Touchable,
  type ProductAppearance,
} from '../../../components';
import {useTheme} from '../../../context/ThemeContext';
import {MIN_TOUCH_SIZE, PRODUCT_TINT_NAMES, PRODUCT_TINTS, RADII} from '../../../theme';

interface IconPickerProps {
  value: ProductAppearance;
  onChange(appearance: ProductAppearance): void;
}

export function IconPicker({value, onChange}: IconPickerProps) {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const selectedTint = PRODUCT_TINTS[value.tint][scheme];

  return (
    <View>
      <SectionLabel label={t('products.appearance.tint')} />
      <Row isWrapping gap={0} role="radiogroup">
        {PRODUCT_TINT_NAMES.map(tint => {
          const {foreground, background} = PRODUCT_TINTS[tint][scheme];
          const isSelected = tint === value.tint;
          return (
            <Touchable
              key={tint}
              role="radio"
              aria-label={t(`products.appearance.tints.${tint}`)}
              aria-checked={isSelected}
              onPress={() => onChange({...value, tint})}
              style={styles.cell}>
              <View
                style={[
                  styles.option,
                  styles.swatch,
                  {backgroundColor: background, borderColor: isSelected ? foreground : background},
                ]}>
                <Icon
                  name={isSelected ? 'check-bold' : 'circle'}
                  size={20}
                  colorValue={foreground}
                />
              </View>
            </Touchable>
          );
        })}
      </Row>
      <SectionLabel label={t('products.appearance.icon')} />
      <Row isWrapping gap={0} role="radiogroup">
        {PRODUCT_ICONS.map(icon => {
          const isSelected = icon === value.icon;
          const {foreground} = selectedTint;
          const background = isSelected ? selectedTint.background : colors.surfaceRaised;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-label={t(`products.appearance.icons.${icon}`, icon)}
              aria-checked={isSelected}
              onPress={() => onChange({...value, icon})}
              style={styles.cell}>
              <View
                style={[
                  styles.option,
                  {backgroundColor: background, borderColor: isSelected ? foreground : background},
                ]}>
                <Icon name={icon} size={26} colorValue={foreground} />
              </View>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {width: '20%', padding: 3},
  option: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.square,
  },
  swatch: {height: MIN_TOUCH_SIZE - 6, borderRadius: RADII.pill},
});
