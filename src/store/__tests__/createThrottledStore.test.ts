import { createStore } from 'zustand';

import { createThrottledStore } from '../createThrottledStore';

function createStores() {
  const source = createStore(() => ({ value: 0, isDragging: false }));
  const copy = createThrottledStore(source, (state) => state.isDragging);
  return { source, copy };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a single change is copied at once', () => {
  const { source, copy } = createStores();
  source.setState({ value: 1 });
  expect(copy.getState().value).toBe(1);
});

test('throttled changes are copied once per interval', () => {
  const { source, copy } = createStores();
  const values = [];
  copy.subscribe(({ value }) => values.push(value));
  for (let value = 1; value <= 10; value++) {
    source.setState({ value, isDragging: true });
    jest.advanceTimersByTime(20);
  }
  expect(values).toEqual([5, 10]);
});

test('the end of throttling copies the last change at once', () => {
  const { source, copy } = createStores();
  source.setState({ value: 1, isDragging: true });
  source.setState({ isDragging: false });
  expect(copy.getState().value).toBe(1);
});
