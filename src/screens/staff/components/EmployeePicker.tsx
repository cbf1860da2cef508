import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {AppText, Avatar, Column, Touchable} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {useLayout} from '../../../hooks/useLayout';
import type {Employee} from '../../../models/types';
import {RADII, SCREEN_MARGIN, type Colors} from '../../../theme';
import {usePositionName} from '../usePositionName';

interface EmployeeOptionProps {
  employee: Employee;
  isSelected: boolean;
  onPress(): void;
}

function EmployeeOption({employee, isSelected, onPress}: EmployeeOptionProps) {
  const styles = useStyles(createStyles);
  const {isShort} = useLayout();
  const positionName = usePositionName(employee);
  return (
    <Touchable
      role="radio"
      aria-label={`${employee.name}, ${positionName}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isShort && styles.shortOption]}>
      <Column style={[styles.ring, isSelected && styles.selectedRing]}>
        <Avatar
          name={employee.name}
          size={isShort ? 40 : 64}
          tone={isSelected ? 'selected' : 'primary'}
        />
      </Column>
      <AppText variant={isShort ? 'secondaryStrong' : 'bodyStrong'} numberOfLines={1}>
        {employee.name}
      </AppText>
      {!isShort && (
        <AppText variant="secondary" numberOfLines={1}>
          {positionName}
        </AppText>
      )}
    </Touchable>
  );
}

interface EmployeePickerProps {
  employees: Employee[];
  selectedId: string;
  onSelect(employeeId: string): void;
}

export function EmployeePicker({employees, selectedId, onSelect}: EmployeePickerProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('staff.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.options}>
      {employees.map(employee => (
        <EmployeeOption
          key={employee.id}
          employee={employee}
          isSelected={employee.id === selectedId}
          onPress={() => onSelect(employee.id)}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN},
    options: {flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 8},
    option: {width: 84, alignItems: 'center'},
    shortOption: {width: 68},
    ring: {
      marginBottom: 4,
      padding: 2,
      borderWidth: 2,
      borderRadius: RADII.pill,
      borderColor: colors.background,
    },
    selectedRing: {borderColor: colors.primaryText},
  });
