import {StyleSheet} from 'react-native';

import {AmountText, AppText, Card, Column, FieldError, Row} from '../../../components';
import {useTheme} from '../../../context/ThemeContext';
import {useLayout} from '../../../hooks/useLayout';
import {RADII, type ColorName} from '../../../theme';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

interface KeypadDisplayProps {
  /** What the keypad types. */
  entry: Figure;
  /** What follows from the entry, such as the change. */
  result?: Figure;
  error?: string;
}

function FigureColumn({label, value, color, align}: Figure & {align: 'left' | 'right'}) {
  return (
    <Column accessible flex={1} aria-label={`${label}: ${value}`} aria-live="polite">
      <AppText variant="label" align={align} numberOfLines={1}>
        {label}
      </AppText>
      <AmountText variant="title" align={align} color={color}>
        {value}
      </AmountText>
    </Column>
  );
}

export function KeypadDisplay({entry, result, error}: KeypadDisplayProps) {
  const {colors} = useTheme();
  const {isShort} = useLayout();
  return (
    <Card
      style={[
        styles.card,
        isShort && styles.shortCard,
        Boolean(error) && {borderColor: colors.danger},
      ]}>
      <Row gap={8}>
        <FigureColumn {...entry} align="left" />
        {result && <FigureColumn {...result} align="right" />}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, paddingVertical: 14},
  shortCard: {paddingVertical: 6, paddingHorizontal: 12, borderRadius: RADII.field},
});
