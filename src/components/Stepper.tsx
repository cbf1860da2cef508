import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Stack';

interface StepperProps {
  /** What is counted. It completes the accessible names, as in "More Es Teh". */
  label: string;
  value: string;
  onDecrease(): void;
  onIncrease(): void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function Stepper({
  label,
  value,
  onDecrease,
  onIncrease,
  canDecrease = true,
  canIncrease = true,
}: StepperProps) {
  const {t} = useTranslation();
  return (
    <Row gap={4}>
      <IconButton
        icon="minus"
        label={t('common.decrease', {label})}
        isDisabled={!canDecrease}
        onPress={onDecrease}
      />
      <AppText aria-live="polite" variant="section" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', {label})}
        isDisabled={!canIncrease}
        onPress={onIncrease}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {minWidth: 24, flexShrink: 0},
});
