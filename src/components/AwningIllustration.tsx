import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {useTheme} from '../context/ThemeContext';
import {ILLUSTRATION_COLORS, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';

const VIEW_BOX_WIDTH = 210;
const VIEW_BOX_HEIGHT = 180;
const SCALLOP = 'a15 15 0 0 1 -30 0z';
const STRIPE_PATHS = [
  `M0 14a14 14 0 0 1 14 -14h16v43${SCALLOP}`,
  ...[30, 60, 90, 120, 150].map(x => `M${x} 0h30v43${SCALLOP}`),
  `M180 0h16a14 14 0 0 1 14 14v29${SCALLOP}`,
];

interface AwningIllustrationProps {
  width?: number;
  /** Replaces the bowl and the cup on the counter. */
  icon?: IconName;
  iconColor?: ColorName;
}

export function AwningIllustration({
  width = VIEW_BOX_WIDTH,
  icon,
  iconColor = 'primaryText',
}: AwningIllustrationProps) {
  const {colors} = useTheme();
  const scale = width / VIEW_BOX_WIDTH;
  const height = VIEW_BOX_HEIGHT * scale;
  return (
    <View aria-hidden style={{width, height}}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Rect x={14} y={50} width={5} height={72} fill={colors.stripe} />
        <Rect x={191} y={50} width={5} height={72} fill={colors.stripe} />
        <Path
          d="M14 126h182v40a14 14 0 0 1 -14 14h-154a14 14 0 0 1 -14 -14z"
          fill={colors.counter}
        />
        <Rect y={120} width={210} height={10} rx={5} fill={colors.primary} />
        {STRIPE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={index % 2 === 0 ? colors.primary : colors.stripe} />
        ))}
      </Svg>
      <View style={[styles.counterTop, {bottom: 60 * scale, gap: 12 * scale}]}>
        {icon ? (
          <Icon name={icon} size={52 * scale} color={iconColor} />
        ) : (
          <>
            <Icon name="noodles" size={44 * scale} colorValue={ILLUSTRATION_COLORS.bowl} />
            <Icon name="cup" size={44 * scale} colorValue={ILLUSTRATION_COLORS.cup} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counterTop: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
