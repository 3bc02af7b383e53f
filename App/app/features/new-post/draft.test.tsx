import { Linking } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_MEDIA_BYTES } from '@avdar/domain';

import { ownerChanged } from '@app/features/session';

import { createErrorResponse } from '../../../jest/createFakeServer';
import { createFakeServices, CUSTOMER } from '../../../jest/createFakeServices';
import { renderApp } from '../../../jest/renderApp';
import { startTestStore } from '../../../jest/startTestStore';
import { createDraftItem } from './draftItem';
import { newPostFeature } from './feature';
import { publishDraft } from './publishDraft';
import { draftEdited, itemRemoved, itemsAdded } from './slice';

const MEDIA = { type: 'image', url: '/photo.jpg', width: 3, height: 4 };
const PICKED_PHOTO = {
  type: 'image',
  uri: 'file:///photo.jpg',
  byteCount: null,
  durationSeconds: null,
  file: { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' },
};
const PENDING_UPLOADS = { 'POST /media': () => new Promise(() => {}) };

async function startDraft(routes, pickedItems = [PICKED_PHOTO]) {
  const services = createFakeServices({ user: CUSTOMER, routes });
  const { store, stop } = await startTestStore(services, [newPostFeature]);
  store.dispatch(draftEdited({ caption: 'Our sofa' }));
  store.dispatch(itemsAdded(pickedItems.map(createDraftItem)));
  const expectUploads = expected =>
    waitFor(() =>
      expect(
        store
          .getState()
          .draft.items.map(({ upload }) => upload.error?.code ?? upload.status),
      ).toEqual(expected),
    );
  return { services, store, stop, expectUploads };
}

test('files past a limit are not sent, and a file of unknown size is', async () => {
  const video = { ...PICKED_PHOTO, type: 'video' };
  const { services, expectUploads } = await startDraft(
    { 'POST /media': MEDIA },
    [
      { ...PICKED_PHOTO, byteCount: MAX_MEDIA_BYTES.image + 1 },
      { ...video, durationSeconds: 61 },
      { ...video, durationSeconds: 60.04 },
      PICKED_PHOTO,
    ],
  );
  await expectUploads([
    'IMAGE_TOO_LARGE',
    'VIDEO_TOO_LONG',
    'uploaded',
    'uploaded',
  ]);
  expect(services.server.listRequests('POST /media')).toHaveLength(2);
});

test('a draft holds ten items and uploads two at a time, and a removal frees its slot', async () => {
  const { store, expectUploads } = await startDraft(
    PENDING_UPLOADS,
    Array(11).fill(PICKED_PHOTO),
  );
  await expectUploads(['uploading', 'uploading', ...Array(8).fill('queued')]);
  store.dispatch(itemRemoved(store.getState().draft.items[0].id));
  await expectUploads(['uploading', 'uploading', ...Array(7).fill('queued')]);
});

test('an expired upload is marked, and the draft is kept', async () => {
  const { store, expectUploads } = await startDraft({
    'POST /media': MEDIA,
    'POST /posts': createErrorResponse('MEDIA_NOT_FOUND', {
      urls: [MEDIA.url],
    }),
  });
  await expectUploads(['uploaded']);
  await store.dispatch(publishDraft());
  await expectUploads(['MEDIA_NOT_FOUND']);
  expect(store.getState().draft.caption).toBe('Our sofa');
});

test.each([
  ['signed_out', CUSTOMER.id, ''],
  ['session_expired', 'another-user', ''],
  ['session_expired', CUSTOMER.id, 'Our sofa'],
])(
  'after %s, user %s finds the caption "%s"',
  async (reason, userId, expectedCaption) => {
    const { store } = await startDraft({}, []);
    store.dispatch(
      ownerChanged({ reason, previousUserId: CUSTOMER.id, userId: null }),
    );
    store.dispatch(
      ownerChanged({ reason: 'signed_in', previousUserId: null, userId }),
    );
    expect(store.getState().draft.caption).toBe(expectedCaption);
  },
);

test('after a restart, the caption is back and an interrupted upload can be retried', async () => {
  const { services, stop } = await startDraft(PENDING_UPLOADS);
  await stop();
  services.server.routes['POST /media'] = MEDIA;
  await renderApp({ path: '/new-post', services });

  await screen.findByDisplayValue('Our sofa');
  expect(screen.getByLabelText('Publish')).toBeDisabled();
  fireEvent.press(screen.getByText('Try again'));
  await waitFor(() => expect(screen.getByLabelText('Publish')).toBeEnabled());
});

test('a denied permission is explained, with a link to the settings', async () => {
  const { services } = await renderApp({ path: '/new-post', user: CUSTOMER });
  services.mediaPicker.pickFromLibrary.mockResolvedValue({
    status: 'permission_denied',
  });
  fireEvent.press(await screen.findByText('Choose photos or videos'));
  await screen.findByText(/needs access to your photos/);
  expect(screen.queryByLabelText('Caption')).toBeNull();
  fireEvent.press(screen.getByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});
