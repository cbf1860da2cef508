import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import OTPTextView from 'react-native-otp-textinput';

import {AppText, Column, Row} from '../../../components';
import {useTheme} from '../../../context/ThemeContext';
import {useLayout} from '../../../hooks/useLayout';
import {PIN_LENGTH} from '../../../models/pin';
import {RADII} from '../../../theme';
import {createRange} from '../../../utils/collections';

const CELL_GAP = 12;
const CELL_INDEXES = createRange(0, PIN_LENGTH);

interface PinPromptProps {
  title: string;
  digitCount: number;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

/** Shows how much of a PIN is entered. The digits themselves never reach the text inputs. */
export function PinPrompt({title, digitCount, hint, error, isDisabled}: PinPromptProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isShort} = useLayout();
  const cellSize = isShort ? {width: 44, height: 46} : {width: 56, height: 62};
  const inputStyle = {...styles.input, ...cellSize, color: colors.text};
  const activeIndex = isDisabled ? undefined : digitCount;
  const borderColors = CELL_INDEXES.map(index =>
    index === activeIndex ? colors.primaryText : colors.borderStrong,
  );

  return (
    <Column gap={isShort ? 8 : 16} align="center">
      <AppText
        role="heading"
        variant={isShort ? 'section' : 'title'}
        align="center"
        numberOfLines={isShort ? 1 : 2}>
        {title}
      </AppText>
      <View
        accessible
        role="status"
        aria-label={t('staff.pin.progress', {entered: digitCount, total: PIN_LENGTH})}
        style={[styles.cells, isDisabled && styles.disabled]}>
        <Row gap={CELL_GAP} align="stretch" style={StyleSheet.absoluteFill}>
          {CELL_INDEXES.map(index => {
            const backgroundColor = index === activeIndex ? colors.primaryTint : colors.surface;
            return <View key={index} style={[styles.cellFill, {backgroundColor}]} />;
          })}
        </Row>
        <View aria-hidden>
          {/* The library's setValue moves the focus, so a new key delivers each new value. */}
          <OTPTextView
            key={digitCount}
            disabled
            tabIndex={-1}
            allowFontScaling={false}
            inputCount={PIN_LENGTH}
            defaultValue={'●'.repeat(digitCount)}
            tintColor={borderColors}
            offTintColor={borderColors}
            containerStyle={styles.inputs}
            textInputStyle={inputStyle}
          />
        </View>
      </View>
      <AppText
        aria-live="polite"
        variant={error ? 'secondaryStrong' : 'secondary'}
        color={error ? 'danger' : 'textSecondary'}
        align="center"
        style={styles.message}>
        {error ?? hint}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: {pointerEvents: 'none'},
  disabled: {opacity: 0.4},
  cellFill: {flex: 1, borderRadius: RADII.field},
  inputs: {gap: CELL_GAP},
  input: {
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: RADII.field,
    fontSize: 24,
  },
  message: {minHeight: 20},
});
