import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ownerChanged } from '@app/features/session';

const MAX_RECENT_SEARCHES = 8;

interface SearchState {
  /** Newest first. */
  recentSearches: string[];
}

declare module '@app/redux/types' {
  interface FeatureStates {
    search: SearchState;
  }
}

const initialState: SearchState = { recentSearches: [] };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchSubmitted(state, { payload: text }: PayloadAction<string>) {
      const otherSearches = state.recentSearches.filter(
        recentText => recentText.toLowerCase() !== text.toLowerCase(),
      );
      state.recentSearches = [text, ...otherSearches].slice(
        0,
        MAX_RECENT_SEARCHES,
      );
    },
    recentSearchesCleared: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(ownerChanged, (state, { payload }) =>
      payload.previousUserId ? initialState : state,
    ),
  selectors: { selectRecentSearches: state => state.recentSearches },
});

export const { recentSearchesCleared, searchSubmitted } = searchSlice.actions;
export const { selectRecentSearches } = searchSlice.selectors;
