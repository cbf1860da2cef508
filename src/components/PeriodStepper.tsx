import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Stack';

interface PeriodStepperProps {
  label: string;
  hasEarlier: boolean;
  hasLater: boolean;
  onStep(step: 1 | -1): void;
}

export function PeriodStepper({label, hasEarlier, hasLater, onStep}: PeriodStepperProps) {
  const {t} = useTranslation();
  return (
    <Row gap={8}>
      <IconButton
        icon="chevron-left"
        label={t('common.earlier')}
        isDisabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="section"
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('common.later')}
        isDisabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
});
