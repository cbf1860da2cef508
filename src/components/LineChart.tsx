import {useId, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Circle, Defs, Line, LinearGradient, Path, Stop} from 'react-native-svg';

import {useStyles, useTheme} from '../context/ThemeContext';
import {RADII, type Colors} from '../theme';
import {AppText} from './AppText';
import {Row} from './Stack';

/** Leaves room for the marker at the edges. */
const PLOT_INSET = 8;
const TOOLTIP_GAP = 12;

export interface ChartPoint {
  /** Not negative. The axis starts at zero. */
  value: number;
  /** Names the point in the tooltip: `Sun 10 Jan`. */
  label: string;
  valueText: string;
}

interface LineChartProps {
  /** The accessible name. */
  label: string;
  points: ChartPoint[];
  /** Spread evenly from the first point to the last. */
  axisLabels: string[];
  height?: number;
}

/** An area chart. Touching or dragging across it shows the nearest point's value. */
export function LineChart({label, points, axisLabels, height = 96}: LineChartProps) {
  const styles = useStyles(createStyles);
  const {colors} = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number>();

  const lastIndex = points.length - 1;
  const markedIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);
  const markedPoint = points[markedIndex];
  const maxValue = Math.max(1, ...points.map(point => point.value));
  const stepWidth = (width - 2 * PLOT_INSET) / Math.max(lastIndex, 1);
  const getX = (index: number) => PLOT_INSET + index * stepWidth;
  const getY = (value: number) => PLOT_INSET + (1 - value / maxValue) * (height - 2 * PLOT_INSET);
  const linePath = `M${points.map((point, index) => `${getX(index)} ${getY(point.value)}`).join('L')}`;
  const markedX = getX(markedIndex);

  function selectIndex(index: number) {
    setSelectedIndex(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectNearest({nativeEvent}: GestureResponderEvent) {
    selectIndex(Math.round((nativeEvent.locationX - PLOT_INSET) / stepWidth));
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={markedIndex}
        aria-valuetext={markedPoint && `${markedPoint.label}: ${markedPoint.valueText}`}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(markedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearest}
        onResponderMove={selectNearest}
        // A scroll that began on the chart is not a selection.
        onResponderTerminate={() => setSelectedIndex(undefined)}
        style={[styles.plot, {height}]}>
        {width > 0 && markedPoint && (
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.primaryText} stopOpacity={0.28} />
                <Stop offset="1" stopColor={colors.primaryText} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={`${linePath}V${height}H${PLOT_INSET}Z`} fill={`url(#${gradientId})`} />
            {selectedIndex !== undefined && (
              <Line
                x1={markedX}
                x2={markedX}
                y1={0}
                y2={height}
                stroke={colors.primaryText}
                strokeDasharray="3 4"
              />
            )}
            <Path
              d={linePath}
              fill="none"
              stroke={colors.primaryText}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={markedX}
              cy={getY(markedPoint.value)}
              r={5}
              fill={colors.surface}
              stroke={colors.primaryText}
              strokeWidth={3}
            />
          </Svg>
        )}
        {selectedIndex !== undefined && markedPoint && (
          <View
            style={[
              styles.tooltip,
              markedX < width / 2
                ? {left: markedX + TOOLTIP_GAP}
                : {right: width - markedX + TOOLTIP_GAP},
            ]}>
            <AppText variant="caption" color="onPrimarySecondary">
              {markedPoint.label}
            </AppText>
            <AppText variant="control" color="onPrimary">
              {markedPoint.valueText}
            </AppText>
          </View>
        )}
      </View>
      <Row aria-hidden gap={2} justify="space-between">
        {axisLabels.map((axisLabel, index) => (
          <AppText
            key={index}
            variant={index === axisLabels.length - 1 ? 'secondaryStrong' : 'secondary'}
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}>
            {axisLabel}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    chart: {gap: 4},
    // `locationX` is relative to the touched view, which must therefore never be a child.
    plot: {pointerEvents: 'box-only'},
    tooltip: {
      position: 'absolute',
      bottom: 4,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: RADII.badge,
      backgroundColor: colors.inverse,
    },
  });
