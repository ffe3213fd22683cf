// Renders a project file to WAV or MIDI with the app's own import and export code.

import { formatBytes } from '@/export/formatBytes';

import { parseRenderArguments, USAGE } from './render/renderArguments';
import { renderFile } from './render/renderFile';

async function runCommand(): Promise<void> {
  // npm runs scripts in the repository's root, and keeps the caller's directory in INIT_CWD.
  const args = parseRenderArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (!args) return console.log(USAGE);

  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  const outcome = await renderFile(args, controller.signal);
  if (outcome.status === 'cancelled') throw new Error('Cancelled. No file was written.');
  if (outcome.status === 'failed') {
    const { problem, cause } = outcome;
    throw new Error(`${problem.title}. ${problem.message}${cause ? `\n${cause}` : ''}`);
  }

  for (const { title, message, details } of outcome.notices) {
    console.warn([`${title}. ${message}`, ...details].join('\n  '));
  }
  console.log(`Wrote ${args.outputPath} (${formatBytes(outcome.file.byteCount)}).`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
