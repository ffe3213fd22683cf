import { act, fireEvent, screen } from '@testing-library/react-native';

import { layOutContainers } from './layOutContainers';

/** Presses a control, lets its saves and sounds start, and lays out the screen or sheet it opens. */
export async function pressByRole(role: string, name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  layOutContainers();
  await act(async () => undefined);
}
