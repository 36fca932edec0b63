import {roundFraction, roundRect} from '../../src/domain/pageFraction.js';

const DECIMAL_COUNT = 4;
const HIGHLIGHT_COLOR = '#FFE14D';
const INK_COLOR = '#D41F2C';
const INK_WIDTH = 0.003;
const STROKE_POINT_COUNT = 48;

// [label, page, shape, visibility, phrase on that page]
const MARKUPS = [
  [
    'C-41',
    3,
    'highlight',
    'tribunal',
    'The port thruster failed to hold station in conditions well within the contractual envelope,',
  ],
  ['C-41', 3, 'circle', 'tribunal', '30 June 2022.'],
  ['C-12', 2, 'highlight', 'tribunal', 'shall be new and unused.'],
  ['C-12', 4, 'highlight', 'tribunal', 'on or before 30 November 2021'],
  ['C-12', 4, 'underline', 'team', 'within ten days after it begins.'],
  [
    'C-39',
    1,
    'highlight',
    'team',
    'the storm would have no effect on the trials or on delivery.',
  ],
  [
    'C-44',
    3,
    'highlight',
    'tribunal',
    'The wear on the thruster pinion predates installation.',
  ],
  ['R-7', 1, 'circle', 'team', '31 March 2022'],
  ['R-22', 1, 'underline', 'team', 'no warranty on the gears.'],
];

const NOTES = {
  'C-41':
    'The key admission is at 3.2. Mr Ashdown signed this a month after the storm and does not mention it once in five pages.\n\nTake him to 3.3 before showing him the board minutes.',
  'C-44':
    'Dr Visser was appointed jointly, and Corvane proposed her (C-41, p. 4). Her measurements are not disputed.',
  'R-7':
    'Notice was due on 17 February. Compare the site minutes (C-39): two days lost, both recovered.',
  'R-9':
    'Expect this in their opening. Read the last paragraph aloud, and note that their own authority says motive is irrelevant (RL-1, paragraph 41).',
};

// [label, page, note, first phrase of the zoomed region]
const STOPS = [
  ['C-12', 4, 'Delivery date, Article VII.', 'Article VII. Delivery'],
  [
    'C-41',
    3,
    'Ask who decided to keep this from the charterers.',
    'Status of sea trials',
  ],
  ['R-7', 2, 'Sent six weeks late. No mention of the thruster.'],
  ['C-44', 3, 'Gearbox wear before installation.'],
  ['R-15', 1, 'Mrs Okafor asked the question. Why was she overruled?'],
  ['C-45', 1, 'Finish on the nameplate.'],
];

/** Converts edges in points to a rect in page fractions. */
function createRect(layout, {left, top, right, bottom}) {
  const rect = {
    x: left / layout.width,
    y: top / layout.height,
    width: (right - left) / layout.width,
    height: (bottom - top) / layout.height,
  };
  return roundRect(rect, DECIMAL_COUNT);
}

/** Returns the edges, in points, of each line of `phrase`. */
function findPhraseLines({words}, phrase) {
  const phraseWords = phrase.split(' ');
  const startIndex = words.findIndex((_, index) =>
    phraseWords.every((text, offset) => words[index + offset]?.text === text),
  );
  if (startIndex === -1) {
    throw new Error(`Phrase "${phrase}" is not on its page`);
  }
  const linesByBaseline = new Map();
  for (const word of words.slice(startIndex, startIndex + phraseWords.length)) {
    linesByBaseline.set(word.baseline, {
      left: linesByBaseline.get(word.baseline)?.left ?? word.x,
      right: word.x + word.width,
      top: word.baseline - word.size * 0.88,
      bottom: word.baseline + word.size * 0.28,
    });
  }
  return [...linesByBaseline.values()];
}

/** Each shape maps a line's edges and a progress from 0 to 1 to a point. */
const INK_SHAPES = {
  circle({left, top, right, bottom}, progress) {
    const angle = -2.2 + progress * 2.2 * Math.PI;
    const radiusX = (right - left) / 2 + 6 + progress * 2;
    const radiusY = (bottom - top) / 2 + 2.5 + progress * 2;
    return [
      (left + right) / 2 + radiusX * Math.cos(angle),
      (top + bottom) / 2 + radiusY * Math.sin(angle) - Math.cos(angle),
    ];
  },
  underline({left, right, bottom}, progress) {
    return [
      left + (right - left) * progress,
      bottom + 1 + Math.sin(progress * 7) * 0.7,
    ];
  },
};

function createInkPath(layout, shape, line) {
  const points = Array.from({length: STROKE_POINT_COUNT}, (_, index) => {
    const progress = index / (STROKE_POINT_COUNT - 1);
    const [x, y] = INK_SHAPES[shape](line, progress);
    const pressure = 0.4 + 0.2 * Math.sin(progress * Math.PI);
    return [x / layout.width, y / layout.height, pressure].map(value =>
      roundFraction(value, DECIMAL_COUNT),
    );
  });
  return {width: INK_WIDTH, points};
}

function createMarkups(layout, shape, phrase) {
  const lines = findPhraseLines(layout, phrase);
  if (shape === 'highlight') {
    const rects = lines.map(line => createRect(layout, line));
    return [{kind: 'highlight', colour: HIGHLIGHT_COLOR, path: {rects}}];
  }
  return lines.map(line => ({
    kind: 'ink',
    colour: INK_COLOR,
    path: createInkPath(layout, shape, line),
  }));
}

/** Like a zoom on a tablet, the region is 4:3, so that no display cuts off the ends of its lines. */
function createRegion(layout, firstPhrase) {
  const left = layout.left - 24;
  const right = layout.right + 24;
  const top = Math.max(0, findPhraseLines(layout, firstPhrase)[0].top - 40);
  return createRect(layout, {
    left,
    right,
    top,
    bottom: top + (right - left) * 0.75,
  });
}

/** Returns the sample's markups, notes and stops, positioned on the typeset `documents`. */
export function createSeed(documents) {
  const getLayout = (label, page) =>
    documents.find(document => document.label === label).layouts[page - 1];
  return {
    markups: MARKUPS.flatMap(([label, page, shape, visibility, phrase]) =>
      createMarkups(getLayout(label, page), shape, phrase).map(markup => ({
        label,
        page,
        visibility,
        ...markup,
      })),
    ),
    notes: Object.entries(NOTES).map(([label, body]) => ({label, body})),
    stops: STOPS.map(([label, page, note, firstPhrase]) => ({
      label,
      page,
      note,
      region: firstPhrase
        ? createRegion(getLayout(label, page), firstPhrase)
        : null,
    })),
  };
}
