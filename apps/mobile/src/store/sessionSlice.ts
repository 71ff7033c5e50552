import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState = {
  travelerCode: string | null;
  token: string | null;
  /** The onboarding screen to show, also after a restart. */
  onboardingStep: 'codes' | 'location' | null;
  /** True from the erasure of the old recovery code until the traveler confirms the new one. */
  isReplacingRecoveryCode: boolean;
  /** True while a rejected token would mean that the account's deletion succeeded. */
  isDeletionRequested: boolean;
};

export const SIGNED_OUT_SESSION: SessionState = {
  travelerCode: null,
  token: null,
  onboardingStep: null,
  isReplacingRecoveryCode: false,
  isDeletionRequested: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT_SESSION,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => {
      Object.assign(state, payload);
    },
    sessionEnded: () => SIGNED_OUT_SESSION,
  },
});

export const { sessionChanged, sessionEnded } = sessionSlice.actions;
