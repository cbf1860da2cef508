import type {AreaRegistration} from '../types';

export type StaffParams = {
  Employees: undefined;
  EmployeeSwitch: undefined;
};

export const staffArea: AreaRegistration = {};
