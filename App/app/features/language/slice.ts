import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@avdar/domain';

import { ownerChanged, sessionReplaced } from '@app/features/session/slice';

interface LanguageState {
  /** Null until the user chooses a language, on this device or in their account. */
  setting: Language | null;
  /** The choice made on this device has not reached an account yet, so it overrides the account's. */
  isUnsaved: boolean;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    language: LanguageState;
  }
}

const initialState: LanguageState = { setting: null, isUnsaved: false };

export const languageSlice = createSlice({
  name: 'language',
  initialState,
  reducers: {
    languageChosen: (_state, action: PayloadAction<Language>) => ({
      setting: action.payload,
      isUnsaved: true,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionReplaced, (state, action) => {
        const accountLanguage = action.payload?.user?.language;
        if (accountLanguage === state.setting) state.isUnsaved = false;
        if (accountLanguage && !state.isUnsaved)
          state.setting = accountLanguage;
      })
      .addCase(ownerChanged, (state, action) => {
        if (action.payload.previousUserId) state.isUnsaved = false;
      }),
});

export const { languageChosen } = languageSlice.actions;
