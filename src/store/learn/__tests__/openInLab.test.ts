import { getModule } from '@/domain/learn/modules';
import { setBaseRate, updateVoice } from '@/domain/patch/edits';

import { createTestStores } from '../../../../test/support/createTestStores';

const { patch } = getModule('fifth').examples[2];

test('editing an opened example leaves the bundled one unchanged', async () => {
  const { lab, autosave } = await createTestStores();
  const originalJson = JSON.stringify(patch);
  lab.openCopy(patch);

  const { edit } = lab.editor.getState();
  edit((copy) => updateVoice(setBaseRate(copy, 99), copy.voices[1].id, { numerator: 7 }));
  await autosave.getState().close();

  expect(lab.editor.getState().patch).toMatchObject({
    baseRateHz: 99,
    voices: [{ numerator: 2 }, { numerator: 7 }],
  });
  expect(JSON.stringify(patch)).toBe(originalJson);
});

test('opening an example twice stores one user patch, under its own id', async () => {
  const { lab, autosave, databaseService } = await createTestStores();

  lab.openCopy(patch);
  lab.openCopy(patch);
  await autosave.getState().flush();

  const rows = databaseService.query("SELECT id, name FROM patches WHERE kind = 'preset'");
  expect(rows).toMatchObject([{ name: 'Into a fifth' }]);
  expect(rows[0].id).not.toBe(patch.id);
});
