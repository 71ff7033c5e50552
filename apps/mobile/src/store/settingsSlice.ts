import type { CoarseAddress, Language, RegionGranularity } from '@moonline/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Persisted for the device, whichever account is signed in. */
export type SettingsState = {
  /** Null follows the device. */
  language: Language | null;
  isLanguageUnsent: boolean;
  regionGranularity: RegionGranularity;
  lastAddress: CoarseAddress | null;
  isAppLockEnabled: boolean;
  hasRequestedNotifications: boolean;
  installationId: string | null;
  /** Epoch milliseconds. */
  recoveryLockedUntil: number;
};

export const DEFAULT_SETTINGS: SettingsState = {
  language: null,
  isLanguageUnsent: false,
  regionGranularity: 'city',
  lastAddress: null,
  isAppLockEnabled: false,
  hasRequestedNotifications: false,
  installationId: null,
  recoveryLockedUntil: 0,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
