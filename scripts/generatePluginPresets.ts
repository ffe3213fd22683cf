// Writes the plug-in's copy of the factory presets. Run it after changing them or the default patch.
// Usage: npx tsx scripts/generatePluginPresets.ts
import { writeFileSync } from 'node:fs';

import { createPresetHeader, PRESET_HEADER_PATH } from './pluginPresets/createPresetHeader';

writeFileSync(PRESET_HEADER_PATH, createPresetHeader());
