import { AppState, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import Video from 'react-native-video';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CUSTOMER } from '../../../../jest/createFakeServices';
import { renderApp } from '../../../../jest/renderApp';

const WIFI = { type: 'wifi', isMetered: false };
const CELLULAR = { type: 'cellular', isMetered: true };
const PLAY_LABEL = 'Play video, 0:12 · 1.0 MB';

const createVideoPost = id => ({
  id,
  authorId: 'author',
  authorName: 'Bold',
  caption: `Post ${id}`,
  bgColor: null,
  likeCount: 2,
  isLiked: false,
  status: 'ready',
  createdAt: '2026-01-01T00:00:00.000Z',
  media: [
    {
      type: 'video',
      url: `/${id}`,
      smallUrl: `/${id}-small`,
      posterUrl: `/${id}.jpg`,
      width: 720,
      height: 1280,
      durationMs: 12_000,
      byteCount: 4_000_000,
      smallByteCount: 1_000_000,
    },
  ],
});

async function renderFeed({
  posts = [...'abcde'].map(createVideoPost),
  routes,
  ...options
} = {}) {
  const app = await renderApp({
    path: '/feed',
    routes: { 'GET /posts': { items: posts, nextCursor: null }, ...routes },
    ...options,
  });
  await screen.findByText('Post a');
  return {
    ...app,
    setConnection: connection =>
      act(async () => app.services.setConnection(connection)),
  };
}

const listVideoProps = () =>
  screen.UNSAFE_queryAllByType(Video).map(video => video.props);

const expectPlayers = expected =>
  waitFor(() =>
    expect(
      Object.fromEntries(
        listVideoProps().map(({ source, paused }) => [
          source.uri.split('/').pop(),
          paused ? 'paused' : 'playing',
        ]),
      ),
    ).toEqual(expected),
  );

const pressButton = label =>
  act(async () => void fireEvent.press(screen.getByLabelText(label)));

const swipeBy = translationY =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('pager-y'), [
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );

const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });

test('on Wi-Fi one video plays and its neighbours are paused, until the feed loses focus', async () => {
  await renderFeed();
  await expectPlayers({ a: 'playing', b: 'paused' });
  await swipeBy(-600);
  await swipeBy(-600);
  const expectedPlayers = { b: 'paused', c: 'playing', d: 'paused' };
  await expectPlayers(expectedPlayers);

  await setAppState('background');
  await expectPlayers({});
  await setAppState('active');
  await expectPlayers(expectedPlayers);
  await pressButton('New post');
  await expectPlayers({});
});

test('on cellular a tap plays only that video, and only on that connection', async () => {
  const { setConnection } = await renderFeed({ connection: CELLULAR });
  await expectPlayers({});
  await pressButton(PLAY_LABEL);
  await expectPlayers({ 'a-small': 'playing' });
  await swipeBy(-600);
  await expectPlayers({});
  await swipeBy(600);
  await screen.findByText('Post a');
  await expectPlayers({});

  await pressButton(PLAY_LABEL);
  await setConnection(WIFI);
  await expectPlayers({ a: 'playing', b: 'paused' });
  await setConnection(CELLULAR);
  await expectPlayers({});
});

test('a metered hotspot plays the small rendition without preloading, and an unknown connection nothing', async () => {
  const { setConnection } = await renderFeed({
    connection: { ...WIFI, isMetered: true },
  });
  await expectPlayers({ 'a-small': 'playing' });
  await setConnection({ type: 'unknown', isMetered: false });
  await expectPlayers({});
});

test('muted playback takes no audio focus, and unplugging headphones mutes', async () => {
  await renderFeed();
  expect(listVideoProps()[0]).toMatchObject({
    muted: true,
    disableFocus: true,
    repeat: true,
  });
  await pressButton('Turn sound on');
  expect(listVideoProps()).toMatchObject(
    Array(2).fill({ muted: false, disableFocus: false }),
  );
  act(() => listVideoProps()[0].onAudioBecomingNoisy());
  expect(listVideoProps()[0].muted).toBe(true);
});

test('turning sound on replaces only the Android player that started without audio focus, at its position', async () => {
  await renderFeed();
  await expectPlayers({ a: 'playing', b: 'paused' });
  const [playing, preloaded] = listVideoProps();
  act(() => playing.onProgress({ currentTime: 5 }));
  await pressButton('Turn sound on');

  await expectPlayers({ a: 'playing', b: 'paused' });
  expect(listVideoProps()[0].source.startPosition).toBe(
    Platform.select({ android: 5000 }),
  );
  expect(listVideoProps()[1].source).toBe(preloaded.source);
});

test('the poster covers the player until its first frame', async () => {
  await renderFeed();
  const getPoster = () =>
    screen.getAllByTestId('video-poster', { includeHiddenElements: true })[0];
  expect(getPoster()).toHaveStyle({ zIndex: 1 });
  await act(async () => listVideoProps()[0].onReadyForDisplay());
  expect(getPoster()).not.toHaveStyle({ zIndex: 1 });
});

test('a processing post shows its state, then plays', async () => {
  let finishProcessing;
  const response = new Promise(resolve => (finishProcessing = resolve));
  await renderFeed({
    posts: [{ ...createVideoPost('a'), status: 'processing' }],
    routes: { 'GET /posts/a': () => response },
  });
  expect(screen.getByText(/Preparing your video/)).toBeOnTheScreen();
  await expectPlayers({});
  finishProcessing(createVideoPost('a'));
  await expectPlayers({ a: 'playing' });
});

test('a processing post that another device deleted leaves the feed', async () => {
  const processingPost = { ...createVideoPost('a'), status: 'processing' };
  const { server } = await renderFeed({
    user: CUSTOMER,
    posts: [processingPost, createVideoPost('b')],
    routes: { 'GET /posts/a': processingPost },
  });
  delete server.routes['GET /posts/a'];

  await expectPlayers({ b: 'playing' });
  expect(screen.queryByText('Post a')).toBeNull();
});

test('rapid taps on the heart send one request at a time, and end in the last choice', async () => {
  let confirmLike;
  const { server, services } = await renderFeed({
    user: CUSTOMER,
    routes: {
      'PUT /posts/a/like': () =>
        new Promise(resolve => (confirmLike = resolve)),
      'DELETE /posts/a/like': { likeCount: 7, isLiked: false },
    },
  });
  const listLikeRoutes = () =>
    server.requests
      .map(({ route }) => route)
      .filter(route => route.endsWith('/like'));
  for (let index = 0; index < 2; index++) {
    await pressButton('Like, 2 likes');
    await pressButton('Unlike, 3 likes');
  }
  expect(listLikeRoutes()).toEqual(['PUT /posts/a/like']);
  expect(services.hapticService.trigger).toHaveBeenCalledTimes(2);

  confirmLike({ likeCount: 8, isLiked: true });
  await screen.findByLabelText('Like, 7 likes');
  expect(listLikeRoutes()).toEqual([
    'PUT /posts/a/like',
    'DELETE /posts/a/like',
  ]);
});
