import { isAnyOf } from '@reduxjs/toolkit';

import type { User } from '@avdar/domain';

import { sendRequest } from '@app/api';
import {
  reachabilityChanged,
  selectIsOnline,
} from '@app/features/connectivity';
import { ownerChanged, saveUser } from '@app/features/session';
import { i18n, resolveLanguage } from '@app/i18n';
import { type AppFeature, appStarted, persistSlice } from '@app/redux';

import { languageChosen, languageSlice } from './slice';

export const languageFeature: AppFeature = {
  slices: [
    persistSlice(languageSlice, {
      version: 1,
      fields: ['setting', 'isUnsaved'],
    }),
  ],
  start({ startListening, services }) {
    startListening({
      predicate: (action, state, previousState) =>
        appStarted.match(action) ||
        state.language.setting !== previousState.language.setting,
      async effect(_action, { getState }) {
        const { setting } = getState().language;
        await i18n.changeLanguage(
          resolveLanguage(setting, services.deviceLocale),
        );
      },
    });

    startListening({
      matcher: isAnyOf(
        appStarted,
        languageChosen,
        ownerChanged,
        reachabilityChanged,
      ),
      async effect(
        _action,
        { dispatch, getState, cancelActiveListeners, signal },
      ) {
        const { setting, isUnsaved } = getState().language;
        if (!isUnsaved || !selectIsOnline(getState())) return;
        cancelActiveListeners();
        const { data } = await dispatch(
          sendRequest<User>({
            url: '/me',
            method: 'PATCH',
            data: { language: setting },
            access: 'customer',
            signal,
          }),
        );
        if (data) await dispatch(saveUser(data));
      },
    });
  },
};
