import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/support/renderApp';
import { layOutContainers } from '../../../../test/support/layOutContainers';

function adjustSlider(name, actionName, count = 1) {
  for (let step = 0; step < count; step++) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

beforeEach(async () => {
  await renderApp();
  layOutContainers();
});

test('a screen reader raises a level by 1 dB and hears the voice and unit', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Fifth' }));
  adjustSlider('Voice 2 level', 'decrement', 6);
  adjustSlider('Voice 2 level', 'increment');
  expect(screen.getByRole('adjustable', { name: 'Voice 2 level' })).toHaveAccessibilityValue({
    text: '−11 dB',
  });
});

test('a screen reader pans a voice', () => {
  adjustSlider('Voice 1 pan', 'decrement', 2);
  expect(screen.getByRole('adjustable', { name: 'Voice 1 pan' })).toHaveAccessibilityValue({
    text: '10% left',
  });
});

test('a screen reader doubles the rate in three steps', () => {
  adjustSlider('Base rate', 'increment', 3);
  expect(screen.getByRole('adjustable', { name: 'Base rate' })).toHaveAccessibilityValue({
    text: '4 pulses/s',
  });
});

test('tapping the voice number mutes the voice', () => {
  fireEvent.press(screen.getByRole('switch', { name: 'Mute voice 1' }));
  expect(screen.getByText('Muted')).toBeOnTheScreen();
});
