import { parseEmphasis } from '../emphasis';
import { LEARN_MODULES } from '../modules';

test('splits a paragraph into plain text, terms and sounds', () => {
  expect(parseEmphasis('**Beating** goes *wow*.')).toEqual([
    { text: 'Beating', kind: 'term' },
    { text: ' goes ', kind: 'plain' },
    { text: 'wow', kind: 'sound' },
    { text: '.', kind: 'plain' },
  ]);
});

test('no lesson shows a stray asterisk', () => {
  const spans = LEARN_MODULES.flatMap(({ introduction, examples, closing }) =>
    [introduction, ...examples.map(({ guide }) => guide), closing].flatMap(parseEmphasis),
  );

  expect(spans.filter(({ text }) => text.includes('*'))).toEqual([]);
});
