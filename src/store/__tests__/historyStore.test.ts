import { createHistoryStore } from '../historyStore';

function createCounter() {
  const history = createHistoryStore(0);
  const increment = () => history.getState().edit((count) => count + 1);
  return { ...history.getState(), increment, getCount: () => history.getState().present };
}

test('undo and redo step through the edits', () => {
  const { increment, undo, redo, getCount } = createCounter();
  increment();
  increment();
  undo();
  expect(getCount()).toBe(1);
  redo();
  expect(getCount()).toBe(2);
});

test('an edit after an undo discards the redo steps', () => {
  const { increment, edit, undo, redo, getCount } = createCounter();
  increment();
  undo();
  edit(() => 7);
  redo();
  expect(getCount()).toBe(7);
});

test('two overlapping gestures are one undo step', () => {
  const { increment, beginGesture, endGesture, undo, getCount } = createCounter();
  beginGesture();
  increment();
  beginGesture();
  increment();
  endGesture();
  increment();
  endGesture();
  undo();
  expect(getCount()).toBe(0);
});

test('consecutive gestures are separate undo steps', () => {
  const { increment, beginGesture, endGesture, undo, getCount } = createCounter();
  for (let index = 0; index < 2; index++) {
    beginGesture();
    increment();
    endGesture();
  }
  undo();
  expect(getCount()).toBe(1);
});

test('an edit that changes nothing adds no undo step', () => {
  const { increment, edit, undo, getCount } = createCounter();
  increment();
  edit((count) => count);
  undo();
  expect(getCount()).toBe(0);
});
