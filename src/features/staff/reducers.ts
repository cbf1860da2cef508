import type {Employee, Position} from '../../models/types';
import {createRecordReducer, isNotDeleted} from '../records/createRecordReducer';

export const employeesReducer = createRecordReducer<Employee>(
  changes => changes.employees,
  () => true,
);

export const positionsReducer = createRecordReducer<Position>(
  changes => changes.positions,
  isNotDeleted,
);
