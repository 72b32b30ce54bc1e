import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissions';
import {resetUserState} from '../actions';

export const refusedPermissionsSchema = z.array(
  z.enum(['microphone', 'location', 'notifications']),
);

type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

interface PermissionsState {
  /** As the OS last reported them; empty until the first check finishes. */
  statuses: PermissionStatuses;
  /** Requests that the user refused, which a check on Android cannot tell. */
  refused: z.infer<typeof refusedPermissionsSchema>;
}

const initialState: PermissionsState = {statuses: {}, refused: []};

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    updatePermissions(state, {payload}: PayloadAction<PermissionStatuses>) {
      Object.assign(state.statuses, payload);
      if (state.refused.some(name => payload[name] === 'granted')) {
        state.refused = state.refused.filter(
          name => payload[name] !== 'granted',
        );
      }
    },
    recordRefusal(
      state,
      {payload: name}: PayloadAction<PermissionsState['refused'][number]>,
    ) {
      if (!state.refused.includes(name)) {
        state.refused.push(name);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(resetUserState, state => {
      state.refused = [];
    }),
});

export const permissionsReducer = permissionsSlice.reducer;
export const {recordRefusal, updatePermissions} = permissionsSlice.actions;
