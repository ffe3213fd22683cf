import { act, fireEvent, screen } from '@testing-library/react-native';

import { serializeProjectFile } from '@/export/projectFile';

import { buildClip, buildProject } from '../../../../test/compose/projects';
import { FakeFileService } from '../../../../test/fakes/FakeFileService';
import { layOutContainers } from '../../../../test/support/layOutContainers';
import { renderApp } from '../../../../test/support/renderApp';

const CLIP = 'Single voice, Track 1, bar 1, beat 1, 8 beats';

async function performAction(label, actionName) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
  layOutContainers();
}

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
  layOutContainers();
}

async function submitPrompt(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

beforeEach(async () => {
  const files = new FakeFileService();
  const text = serializeProjectFile(buildProject([[buildClip(0, 8)]]));
  files.pickTextFile = async () => ({ name: 'Test.overpulse.json', text });
  await renderApp({ files });
  await pressButton('Compose');
  await pressButton('Import project');
  await screen.findByLabelText('Add clip');
  layOutContainers();
});

it('moves a clip by a beat', async () => {
  await performAction(CLIP, 'moveLater');
  expect(await screen.findByLabelText(/bar 1, beat 2, 8 beats/)).toBeOnTheScreen();
});

it('splits a clip at a playhead that was moved by a bar', async () => {
  await performAction('Playhead', 'increment');
  await performAction(CLIP, 'split');
  expect(await screen.findByLabelText(/bar 2, beat 1, 4 beats/)).toBeOnTheScreen();
});

it('sets a fade by typing', async () => {
  await performAction(CLIP, 'openSettings');
  await pressButton('Fade in, 0 beats');
  await submitPrompt('Beats', '1,5');
  expect(await screen.findByLabelText('Fade in, 1.5 beats')).toBeOnTheScreen();
});

it('adds a rate point and types its multiplier', async () => {
  await pressButton('Add rate point');
  await performAction('Rate point ×1.00, bar 1, beat 1', 'activate');
  await submitPrompt('Multiplier', '2');
  expect(await screen.findByLabelText('Rate point ×2.00, bar 1, beat 1')).toBeOnTheScreen();
});

it('turns a track’s volume by a decibel', async () => {
  await performAction('Track 1 volume', 'increment');
  expect(screen.getByLabelText('Track 1 volume')).toHaveAccessibilityValue({ text: '−5 dB' });
});

it('opens a clip’s editor', async () => {
  await performAction(CLIP, 'activate');
  expect(await screen.findByLabelText('Add voice')).toBeOnTheScreen();
});
