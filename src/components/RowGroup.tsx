import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {RADII, type Colors} from '../theme';
import {AppText} from './AppText';
import {Divider} from './Divider';
import {Row} from './Stack';

export function SectionLabel({label, value}: {label: string; value?: string}) {
  const styles = useStyles(createStyles);
  return (
    <Row justify="space-between" style={styles.sectionLabel}>
      <AppText role="heading" variant="label">
        {label}
      </AppText>
      {value ? (
        <AppText variant="secondaryStrong" color="textSecondary">
          {value}
        </AppText>
      ) : null}
    </Row>
  );
}

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One segment of a grouped card, for the rows of a virtualized list. */
export function GroupItem({isFirst, isLast, children}: GroupItemProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({label, children}: {label?: string; children: ReactNode}) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {label ? <SectionLabel label={label} /> : null}
      {rows.map((row, index) => (
        <GroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    sectionLabel: {paddingVertical: 8},
    item: {
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    divider: {marginHorizontal: 16},
  });
