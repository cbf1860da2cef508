import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Button, Card, Row} from '../../../components';

interface SectionCardProps {
  title: string;
  /** The accessible name of the Add button. */
  addLabel: string;
  onAdd(): void;
  /** Shown while the section is empty. */
  hint?: string;
  children: ReactNode;
}

/** A part of the product form whose list the user can add to. */
export function SectionCard({title, addLabel, onAdd, hint, children}: SectionCardProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('common.add')}
          aria-label={addLabel}
          onPress={onAdd}
        />
      </Row>
      {hint ? (
        <AppText variant="secondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 4},
  hint: {marginTop: -4, paddingBottom: 12},
});
