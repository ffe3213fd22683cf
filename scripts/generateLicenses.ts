// Writes the notices that Settings shows. Run it after changing a production dependency.
// Usage: npx tsx scripts/generateLicenses.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { collectLicenses } from './licenses/collectLicenses';

const OUTPUT_PATH = path.join(__dirname, '../assets/licenses.json');

async function writeLicenses(): Promise<void> {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(collectLicenses()), options));
}

void writeLicenses();
