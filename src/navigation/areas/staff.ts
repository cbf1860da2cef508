import {EmployeeEditScreen} from '../../screens/staff/EmployeeEditScreen';
import {EmployeesScreen} from '../../screens/staff/EmployeesScreen';
import {EmployeeSwitchScreen} from '../../screens/staff/EmployeeSwitchScreen';
import {PositionEditScreen} from '../../screens/staff/PositionEditScreen';
import type {AreaRegistration} from '../types';

export type StaffParams = {
  Employees: undefined;
  EmployeeEdit: {employeeId: string} | undefined;
  PositionEdit: {positionId: string} | undefined;
  EmployeeSwitch: undefined;
};

export const staffArea: AreaRegistration = {
  screens: [
    {name: 'Employees', component: EmployeesScreen, permission: 'canManageEmployees'},
    {name: 'EmployeeEdit', component: EmployeeEditScreen, permission: 'canManageEmployees'},
    {name: 'PositionEdit', component: PositionEditScreen, permission: 'canManageEmployees'},
    {name: 'EmployeeSwitch', component: EmployeeSwitchScreen},
  ],
  drawerEntries: [{route: 'Employees', labelKey: 'staff.title', icon: 'account-group-outline'}],
};
