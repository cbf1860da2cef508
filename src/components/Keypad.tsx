import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {useLayout} from '../hooks/useLayout';
import {RADII, type Colors} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Touchable} from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  /** Receives a digit or `extraKey`. */
  onKey(key: string): void;
  onBackspace(): void;
  /** Called on a long press of backspace. */
  onClear?(): void;
  /** The bottom left key: `000` or the decimal separator. A PIN pad has none. */
  extraKey?: string;
  isDisabled?: boolean;
}

export function Keypad({onKey, onBackspace, onClear, extraKey, isDisabled}: KeypadProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isShort} = useLayout();
  const gap = isShort ? 4 : 8;
  const keyStyle = [styles.key, isShort && styles.shortKey];

  const renderKey = (key: string) => (
    <Touchable
      key={key}
      aria-label={key}
      disabled={isDisabled}
      hitSlop={2}
      onPress={() => onKey(key)}
      style={keyStyle}>
      <AppText variant="title" maxFontSizeMultiplier={1.3}>
        {key}
      </AppText>
    </Touchable>
  );

  return (
    <Column gap={gap} style={isDisabled && styles.disabled}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits[0]} gap={gap}>
          {digits.map(renderKey)}
        </Row>
      ))}
      <Row gap={gap}>
        {extraKey ? renderKey(extraKey) : <View style={[keyStyle, styles.invisible]} />}
        {renderKey('0')}
        <Touchable
          aria-label={t('common.backspace')}
          disabled={isDisabled}
          hitSlop={2}
          onPress={() => onBackspace()}
          onLongPress={onClear}
          style={keyStyle}>
          <Icon name="backspace-outline" size={24} />
        </Touchable>
      </Row>
    </Column>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    key: {
      flex: 1,
      height: 54,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: RADII.field,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    shortKey: {height: 44, borderRadius: RADII.square},
    invisible: {opacity: 0},
    disabled: {opacity: 0.4},
  });
