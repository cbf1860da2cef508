import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_PIN_ATTEMPT_COUNT} from '../../models/pin';
import {changesApplied} from '../records/actions';
import {signedIn} from '../session/sessionSlice';

interface EmployeeSwitchState {
  /** Absent after sign-in, when the owner acts. */
  employeeId?: string;
  /** True when the acting employee was deactivated. Nobody acts until a PIN is entered. */
  isSwitchedOut: boolean;
  failedAttemptCount: number;
  lockedAtMs?: number;
}

const initialState: EmployeeSwitchState = {isSwitchedOut: false, failedAttemptCount: 0};

export const employeeSwitchSlice = createSlice({
  name: 'employeeSwitch',
  initialState,
  reducers: {
    employeeSwitched: (_, {payload: employeeId}: PayloadAction<string>) => ({
      ...initialState,
      employeeId,
    }),
    pinAttemptFailed(state, {payload: timeMs}: PayloadAction<number>) {
      state.failedAttemptCount += 1;
      if (state.failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT) {
        state.failedAttemptCount = 0;
        state.lockedAtMs = timeMs;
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
