import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifecycleState } from '../services/appLifecycle';
import type { PermissionStatus } from '../services/types';

/** The state of the running process. None of it is persisted. */
export type DeviceState = {
  isOnline: boolean;
  lifecycleState: LifecycleState;
  hasStorageError: boolean;
  /** True when the server, not the traveler, ended the latest session. */
  wasSessionRevoked: boolean;
  /** `prompted` is locked too; it stops a cancelled prompt from reopening by itself. */
  lockStatus: 'unlocked' | 'locked' | 'prompted';
  openSystemPromptCount: number;
  locationPermission: PermissionStatus | null;
  notificationPermission: PermissionStatus | null;
  isOutboxSending: boolean;
  upload: { logId: string; fraction: number } | null;
};

export const INITIAL_DEVICE_STATE: DeviceState = {
  isOnline: true,
  lifecycleState: 'active',
  hasStorageError: false,
  wasSessionRevoked: false,
  lockStatus: 'unlocked',
  openSystemPromptCount: 0,
  locationPermission: null,
  notificationPermission: null,
  isOutboxSending: false,
  upload: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState: INITIAL_DEVICE_STATE,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
