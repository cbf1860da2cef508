import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';

import {useStyles, useTheme} from '../context/ThemeContext';
import type {Receipt, ReceiptBlock} from '../models/receipt/types';
import {type Colors, RADII, SHADOWS} from '../theme';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Row} from './Stack';

const TOOTH_WIDTH = 14;
const TOOTH_HEIGHT = 7;
const TEXT_VARIANTS = {title: 'section', heading: 'title', caption: 'secondary'} as const;
const ROW_VARIANTS = {body: 'body', strong: 'section', detail: 'secondary'} as const;

function Block({block}: {block: ReceiptBlock}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  switch (block.kind) {
    case 'text':
      return (
        <AppText
          variant={TEXT_VARIANTS[block.style]}
          align="center"
          style={block.style === 'heading' && styles.heading}>
          {block.text}
        </AppText>
      );
    case 'stamp':
      return (
        <View style={styles.stamp}>
          <Badge label={block.text} tone={block.tone} />
        </View>
      );
    case 'row':
      return (
        <Row
          accessible
          align="flex-start"
          justify="space-between"
          style={block.style === 'detail' && styles.detail}>
          <AppText variant={ROW_VARIANTS[block.style]}>{block.label}</AppText>
          {block.value ? (
            <AppText variant={ROW_VARIANTS[block.style]} align="right" style={styles.value}>
              {block.value}
            </AppText>
          ) : null}
        </Row>
      );
    case 'divider':
      // iOS cannot draw a dashed border on one side of a view.
      return (
        <Svg aria-hidden width="100%" height={17}>
          <Line
            x1={0}
            x2="100%"
            y1={8.5}
            y2={8.5}
            stroke={colors.borderStrong}
            strokeDasharray="3 3"
          />
        </Svg>
      );
  }
}

function TornEdge() {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const toothCount = Math.max(1, Math.round(width / TOOTH_WIDTH));
  const halfToothWidth = width / toothCount / 2;
  const tooth = `l${halfToothWidth} ${TOOTH_HEIGHT}l${halfToothWidth} ${-TOOTH_HEIGHT}`;
  return (
    <View
      aria-hidden
      style={styles.tornEdge}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={TOOTH_HEIGHT + 1}>
        <Path d={`M0 0v1${tooth.repeat(toothCount)}v-1z`} fill={colors.surface} />
      </Svg>
    </View>
  );
}

export function ReceiptPreview({receipt}: {receipt: Receipt}) {
  const styles = useStyles(createStyles);
  return (
    <View testID="receipt-preview" style={styles.receipt}>
      <View style={styles.paper}>
        {receipt.blocks.map((block, index) => (
          <Block key={index} block={block} />
        ))}
      </View>
      <TornEdge />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    receipt: {width: '100%', maxWidth: 330, alignSelf: 'center'},
    paper: {
      gap: 2,
      padding: 20,
      borderTopLeftRadius: RADII.square,
      borderTopRightRadius: RADII.square,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.paper,
    },
    // The overlap hides the seam that rounding to pixels would leave.
    tornEdge: {marginTop: -1},
    heading: {marginTop: 4},
    stamp: {alignSelf: 'center', marginVertical: 2},
    detail: {paddingLeft: 12},
    value: {flexShrink: 0, maxWidth: '78%'},
  });
