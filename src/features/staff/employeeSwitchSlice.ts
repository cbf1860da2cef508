import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_PIN_ATTEMPT_COUNT} from '../../models/pin';
import {changesApplied} from '../records/actions';
import {signedIn} from '../session/sessionSlice';

interface EmployeeSwitchState {
  /** Absent after sign-in, when the owner acts. */
  employeeId?: string;
  /** True when the acting employee was deactivated. Nobody acts until a PIN is entered. */
  isSwitchedOut: boolean;
  /** The employee whose PIN was tried, for each wrong entry since the last lock. */
  failedEmployeeIds: string[];
  lockedAtMs?: number;
}

const initialState: EmployeeSwitchState = {isSwitchedOut: false, failedEmployeeIds: []};

export const employeeSwitchSlice = createSlice({
  name: 'employeeSwitch',
  initialState,
  reducers: {
    /** Wrong entries for others still count, or one's own PIN would allow endless guesses. */
    employeeSwitched: (state, {payload: employeeId}: PayloadAction<string>) => ({
      employeeId,
      isSwitchedOut: false,
      failedEmployeeIds: state.failedEmployeeIds.filter(id => id !== employeeId),
    }),
    pinAttemptFailed(state, {payload}: PayloadAction<{employeeId: string; timeMs: number}>) {
      state.failedEmployeeIds.push(payload.employeeId);
      if (state.failedEmployeeIds.length >= MAX_PIN_ATTEMPT_COUNT) {
        state.failedEmployeeIds = [];
        state.lockedAtMs = payload.timeMs;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, () => initialState)
      .addCase(changesApplied, (state, {payload: {employees}}) => {
        if (employees?.some(({id, isActive}) => id === state.employeeId && !isActive)) {
          state.isSwitchedOut = true;
        }
      }),
});

export const {employeeSwitched, pinAttemptFailed} = employeeSwitchSlice.actions;
