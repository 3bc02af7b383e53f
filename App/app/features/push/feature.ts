import { serverEventReceived } from '@app/features/realtime';
import type { AppFeature } from '@app/redux';

/** Registers the push service once. Features subscribe with `pushService.onMessage`. */
export const pushFeature: AppFeature = {
  start({ startListening, services }) {
    void services.pushService.register(listener =>
      startListening({
        actionCreator: serverEventReceived,
        effect: ({ payload }) => listener(payload),
      }),
    );
  },
};
