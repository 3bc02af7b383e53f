import { getVisibility } from './getVisibility';
import { decidePlayback } from './playbackPolicy';
import { selectAdjacentUrls } from './selectAdjacentUrls';

const BOOLEANS = [false, true];

const listCombinations = valuesByKey =>
  Object.entries(valuesByKey).reduce(
    (rows, [key, values]) =>
      rows.flatMap(row => values.map(value => ({ ...row, [key]: value }))),
    [{}],
  );

const INPUTS = listCombinations({
  type: ['wifi', 'cellular', 'ethernet', 'none', 'unknown'],
  isMetered: BOOLEANS,
  visibility: ['visible', 'leaving', 'entering', 'adjacent', 'distant'],
  isAppActive: BOOLEANS,
  isScreenFocused: BOOLEANS,
  isPausedByUser: BOOLEANS,
  isRequestedByUser: BOOLEANS,
});

const CURRENT = ['visible', 'leaving'];
const CURRENT_ON_WIFI = { visibility: CURRENT, type: 'wifi' };
const CURRENT_AND_REQUESTED = { visibility: CURRENT, isRequestedByUser: true };
const UNPAUSED = { visibility: 'visible', isPausedByUser: false };
const UNMETERED_WIFI = { type: 'wifi', isMetered: false };

// For each output, the first row that matches an input gives the expected value.
const DECISION_TABLES = {
  player: [
    [{ isAppActive: false }, 'released'],
    [{ isScreenFocused: false }, 'released'],
    [{ ...UNPAUSED, type: 'wifi' }, 'playing'],
    [{ ...UNPAUSED, isRequestedByUser: true }, 'playing'],
    [CURRENT_ON_WIFI, 'paused'],
    [CURRENT_AND_REQUESTED, 'paused'],
    [{ ...UNMETERED_WIFI, visibility: 'entering' }, 'playing'],
    [{ ...UNMETERED_WIFI, visibility: 'adjacent' }, 'paused'],
    [{}, 'released'],
  ],
  rendition: [
    [{ type: 'cellular' }, 'small'],
    [{ isMetered: true }, 'small'],
    [{}, 'full'],
  ],
  playButton: [
    [{ ...CURRENT_ON_WIFI, isPausedByUser: true }, 'resume'],
    [{ ...CURRENT_AND_REQUESTED, isPausedByUser: true }, 'resume'],
    [{ type: 'wifi' }, 'none'],
    [CURRENT_AND_REQUESTED, 'none'],
    [{}, 'download'],
  ],
};

test.each(Object.entries(DECISION_TABLES))(
  '%s follows its table for all 800 inputs',
  (output, table) => {
    expect(INPUTS).toHaveLength(800);
    for (const input of INPUTS) {
      const [, expected] = table.find(([condition]) =>
        Object.entries(condition).every(([key, value]) =>
          [value].flat().includes(input[key]),
        ),
      );
      const decision = decidePlayback({ ...input, connection: input });
      expect([input, decision[output]]).toEqual([input, expected]);
    }
  },
);

test('at most two videos are adjacent, the forward ones first', () => {
  const createPost = (id, ...types) => ({
    id,
    media: types.map((type, index) => ({ type, url: `${id}${index}` })),
  });
  const posts = [
    createPost('a', 'image', 'video'),
    createPost('b', 'video', 'video', 'video'),
    createPost('c', 'video'),
    createPost('d'),
  ];
  expect(selectAdjacentUrls(posts, 1, { a: 1, b: 1 })).toEqual(['c0', 'b2']);
  expect(selectAdjacentUrls(posts, 1, { b: 2 })).toEqual(['c0', 'b1']);
  expect(selectAdjacentUrls(posts, 2, { b: 2 })).toEqual(['b2']);
});

test.each([
  ['visible', 'visible', false, 'visible'],
  ['visible', 'leaving', false, 'leaving'],
  ['leaving', 'offScreen', true, 'adjacent'],
  ['entering', 'visible', true, 'entering'],
  ['entering', 'visible', false, 'distant'],
  ['entering', 'offScreen', false, 'distant'],
])(
  'post %s, item %s and isAdjacent %s give %s',
  (postState, itemState, isAdjacent, expected) => {
    expect(getVisibility([postState, itemState], isAdjacent)).toBe(expected);
  },
);
