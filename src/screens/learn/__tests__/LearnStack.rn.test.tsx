import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as quiz from '@/domain/learn/quiz';

import { layOutContainers } from '../../../../test/support/layOutContainers';
import { pressByRole } from '../../../../test/support/pressByRole';
import { renderApp } from '../../../../test/support/renderApp';

// Every control is found by its role and spoken name, as a screen reader finds it.
const pressButton = (name) => pressByRole('button', name);

async function openModule(name) {
  const services = await renderApp();
  await pressByRole('tab', 'Learn');
  await pressButton(name);
  return services;
}

/** Opens the first module's quiz with its questions and choices in the content's order. */
async function openUnshuffledQuiz(exampleIndices = [0, 1, 2]) {
  jest
    .spyOn(quiz, 'createQuiz')
    .mockImplementation((module) => exampleIndices.map((index) => module.examples[index]));
  const services = await openModule(/^1\. /);
  await pressButton('Take the quiz');
  return services;
}

/** Everything that can be seen or spoken: text, labels, styles and drawings. */
function getVisibleElements() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').map((node) => [
    node.type,
    node.props['aria-label'] ?? node.props.accessibilityLabel,
    node.props.d,
    node.children.filter((child) => typeof child === 'string'),
  ]);
}

// The playback store polls the engine's clock for as long as a sound plays.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.restoreAllMocks());

test('a module can be completed with a screen reader', async () => {
  await openUnshuffledQuiz();

  for (const answer of ['Separate pulses', 'Pulses rising into a tone', 'One steady tone']) {
    await pressButton(answer);
    await pressButton(/^(Next|See score)$/);
  }
  expect(screen.getByLabelText('3 of 3 correct')).toBeOnTheScreen();
  await pressButton('Next module');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^1\. .*, complete$/ })).toBeOnTheScreen();
});

test('a wrong answer is spoken with its reason', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openUnshuffledQuiz();

  await pressButton('One steady tone');

  expect(announce).toHaveBeenLastCalledWith(
    'Not quite. You could tap along with every click: there are four each second.',
  );
});

test('each answer is stored', async () => {
  const { database } = await openUnshuffledQuiz();

  await pressButton('One steady tone');

  expect(database.query('SELECT example_id, correct FROM quiz_results')).toEqual([
    { example_id: 'pulse-steady', correct: 0 },
  ]);
});

test('an unanswered question looks and reads the same whatever its answer is', async () => {
  await openUnshuffledQuiz([0]);
  const pulseElements = getVisibleElements();
  screen.unmount();

  await openUnshuffledQuiz([2]);

  expect(getVisibleElements()).toEqual(pulseElements);
});

test('the transport names a question only by its number', async () => {
  await openUnshuffledQuiz();

  expect(within(screen.getByTestId('transport')).getByText('Question 1')).toBeOnTheScreen();
});

test('leaving a quiz stops its sound', async () => {
  const { engineModule } = await openUnshuffledQuiz();
  expect(engineModule.state.isPlaying).toBe(true);

  await pressButton('Back');

  expect(engineModule.state.isPlaying).toBe(false);
});

test('a screen reader can change the rate of an example', async () => {
  await openModule(/^1\. /);
  const slider = screen.getByRole('adjustable', { name: 'Example rate' });

  await act(async () =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(slider).toHaveAccessibilityValue({ text: '5.04 pulses/s' });
});

test('practice goes on past ten questions and reports its accuracy', async () => {
  const { database } = await renderApp();
  await pressByRole('tab', 'Learn');
  await pressButton('Practice');
  await pressButton(/^Chords/);

  for (let count = 0; count < 12; count++) {
    await act(async () => fireEvent.press(screen.getAllByTestId('choice')[0]));
    await pressButton('Next');
  }
  await pressButton('Back');

  const [{ percent }] = database.query(
    'SELECT 100 * avg(correct) AS percent FROM practice_results',
  );
  const name = `Chords, ${Math.round(percent)}% of 12 correct`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a wide layout opens a module beside the list', async () => {
  await renderApp();
  await pressByRole('tab', 'Learn');

  layOutContainers({ width: 1100, height: 750 });

  expect(screen.getByRole('button', { name: /^1\. .*, selected$/ })).toBeOnTheScreen();
  expect(screen.getByText('Module 1 of 8')).toBeOnTheScreen();
});
