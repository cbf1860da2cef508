import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AmountText, AppText, Touchable, type TouchableProps} from '../../../../components';
import {useStyles} from '../../../../context/ThemeContext';
import {useLayout} from '../../../../hooks/useLayout';
import {MAX_FONT_SCALE, RADII, TEXT_VARIANTS, type Colors} from '../../../../theme';

export const TILE_GAP = 10;
const MIN_NAME_LINE_COUNT = 2;
const MAX_NAME_LINE_COUNT = 5;

interface TileProps extends Omit<TouchableProps, 'children' | 'style'> {
  name: string;
  caption: string;
  isHighlighted?: boolean;
  /** The picture and its badges. */
  children: ReactNode;
}

export function useTilePictureHeight(): number {
  return useLayout().isShort ? 56 : 74;
}

/** One cell of the grid. Dishes often differ only in their last word, so a row grows to fit names. */
export function Tile({name, caption, isHighlighted, children, ...touchableProps}: TileProps) {
  const styles = useStyles(createStyles);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const nameHeight = MIN_NAME_LINE_COUNT * TEXT_VARIANTS.secondaryStrong.lineHeight * fontScale;
  return (
    <Touchable {...touchableProps} style={[styles.tile, isHighlighted && styles.highlighted]}>
      <View>{children}</View>
      <View style={styles.text}>
        <AppText
          variant="secondaryStrong"
          numberOfLines={MAX_NAME_LINE_COUNT}
          style={{minHeight: nameHeight}}>
          {name}
        </AppText>
        <AmountText variant="secondaryStrong" color="textSecondary">
          {caption}
        </AmountText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      gap: 6,
      margin: TILE_GAP / 2,
      padding: 6,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    highlighted: {padding: 5, borderWidth: 2, borderColor: colors.primaryText},
    text: {flexGrow: 1, justifyContent: 'space-between', gap: 1, paddingLeft: 4, paddingBottom: 1},
  });
