// Serves the production preview, as the end-to-end tests use it.
// Usage: tsx scripts/servePreview.ts [--port 8090]

import { parseArgs } from 'node:util';

import { startProductionServer } from './preview/productionServer';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8090' } } });

void startProductionServer(Number(values.port)).then(() => {
  console.log(`Production preview: http://localhost:${values.port}/`);
});
