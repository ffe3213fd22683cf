import { readFileSync } from 'node:fs';

import { createPresetHeader, PRESET_HEADER_PATH } from '../createPresetHeader';

test('the committed header is current (run scripts/generatePluginPresets.ts if not)', () => {
  expect(readFileSync(PRESET_HEADER_PATH, 'utf8')).toBe(createPresetHeader());
});
