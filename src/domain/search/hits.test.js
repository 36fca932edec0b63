import {createSnippet, findHitRects} from './hits';
import {parseQuery} from './query';

function formatSnippet(text, query) {
  return createSnippet(text, parseQuery(query))
    .map(segment => (segment.isHit ? `[${segment.text}]` : segment.text))
    .join('');
}

const createWord = (text, lineIndex, x) => ({
  text,
  lineIndex,
  x,
  y: lineIndex / 4,
  width: 0.125,
  height: 0.125,
});

describe('createSnippet', () => {
  test('keeps a short text whole, on one line', () => {
    expect(formatSnippet('The port\nthruster failed.', 'thruster')).toBe(
      'The port [thruster] failed.',
    );
  });

  test('cuts a long text between words, around the first hit', () => {
    const text = `${'before '.repeat(50)}thruster${' after'.repeat(50)}`;

    expect(formatSnippet(text, 'thruster')).toMatch(
      /^…(before ){3}\[thruster\]( after)+…$/,
    );
  });

  test('prefers the passage in which the words occur together', () => {
    const text = `port ${'other '.repeat(50)}knocking on the port side`;

    expect(formatSnippet(text, 'port knocking')).toContain(
      '[knocking] on the [port] side',
    );
  });

  test('omits the hits before the preferred passage', () => {
    const text = `port ${'other '.repeat(50)}knocking on the port side`;

    expect(formatSnippet(text, 'port knocking')).toMatch(
      /^…(other ){3}\[knocking\]/,
    );
  });

  test('marks overlapping hits once', () => {
    expect(formatSnippet('a port thruster', '"port thruster" port')).toBe(
      'a [port thruster]',
    );
  });
});

describe('findHitRects', () => {
  const words = [
    createWord('port', 0, 0),
    createWord('thrus-', 0, 0.25),
    createWord('ter,', 1, 0),
    createWord('port', 1, 0.25),
  ];

  test('boxes each occurrence', () => {
    expect(findHitRects(words, parseQuery('port'))).toMatchObject([
      {x: 0, y: 0},
      {x: 0.25, y: 0.25},
    ]);
  });

  test('boxes a phrase with a broken word once on each line', () => {
    expect(findHitRects(words, parseQuery('"port thruster"'))).toMatchObject([
      {x: 0, y: 0, width: 0.375},
      {x: 0, y: 0.25, width: 0.125},
    ]);
  });
});
