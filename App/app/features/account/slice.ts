import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ownerChanged } from '@app/features/session';

/** Persisted, because the system may restart the app while the customer reads the SMS. */
export interface SignInProgress {
  /** In E.164 form, or empty. */
  phone: string;
  /** Epoch milliseconds; null until a code is sent. */
  codeSentAt: number | null;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    signIn: SignInProgress;
  }
}

const initialState: SignInProgress = { phone: '', codeSentAt: null };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInProgressed: (_state, action: PayloadAction<SignInProgress>) =>
      action.payload,
    phoneSuggested: (state, { payload: phone }: PayloadAction<string>) =>
      phone === state.phone ? state : { phone, codeSentAt: null },
  },
  extraReducers: builder => builder.addCase(ownerChanged, () => initialState),
});

export const { phoneSuggested, signInProgressed } = signInSlice.actions;
