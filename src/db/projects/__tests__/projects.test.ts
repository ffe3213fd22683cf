import fc from 'fast-check';

import { addVoice } from '@/domain/patch/edits';
import { moveClip, setClipGain, setClipPatch } from '@/domain/project/clipEdits';
import { createDemoProject } from '@/domain/project/demoProject';
import { summarizeProject } from '@/domain/project/summary';
import { removeTrack, updateTrack } from '@/domain/project/trackEdits';

import { applyRandomEdit, editSequenceArbitrary } from '../../../../test/compose/editArbitraries';
import {
  buildClip,
  buildLargeProject,
  buildProject,
  unwrap,
} from '../../../../test/compose/projects';
import { openTestDatabase } from '../../../../test/fakes/sqlDatabase';
import { loadProject, loadProjectSummaries } from '../load';
import { deleteProject, saveProject } from '../save';

const TABLES = ['projects', 'tracks', 'clips', 'patches', 'rate_points'];

async function storeProject(project) {
  const { service, database } = await openTestDatabase();
  const save = (next, saved) => database.write((sql) => saveProject(sql, next, saved));
  await save(project, null);
  return {
    service,
    database,
    save,
    load: () => database.read((sql) => loadProject(sql, project.id)),
    countRows: (table) => service.query(`SELECT count(*) AS count FROM ${table}`)[0].count,
  };
}

it('loads exactly what was saved, after any edits and undos between saves', async () => {
  const property = fc.asyncProperty(editSequenceArbitrary, async (edits) => {
    const versions = [createDemoProject()];
    edits.forEach((edit) => versions.push(applyRandomEdit(versions.at(-1), edit)));
    const { save, load, countRows } = await storeProject(versions[0]);
    const forward = versions.filter((_, index) => index % 7 === 6);
    let saved = versions[0];
    for (const version of [...forward, versions[3], versions.at(-1)]) {
      await save(version, saved);
      saved = version;
      expect(await load()).toStrictEqual(version);
      expect(countRows('patches')).toBe(countRows('clips'));
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 25 });
});

it('keeps quotes, SQL and emoji in names', async () => {
  const name = `Ann's "best" 🎵'); DROP TABLE clips;--`;
  const clip = buildClip(0, 4);
  const named = buildProject([[{ ...clip, patch: { ...clip.patch, name } }]], { name });
  const project = updateTrack(named, 'track-0', { name });
  expect(await (await storeProject(project)).load()).toEqual(project);
});

it('keeps a clip that moved off a track which was then deleted', async () => {
  const project = buildProject([[buildClip(0, 4)], []]);
  const edited = removeTrack(unwrap(moveClip(project, 'clip-0', 1, 0)), 'track-0');
  const { save, load } = await storeProject(project);
  await save(edited, project);
  expect(await load()).toEqual(edited);
});

it('leaves the previous version whole when a save fails midway', async () => {
  const project = buildProject([[buildClip(0, 4)]]);
  const edited = setClipGain(
    updateTrack({ ...project, name: 'New' }, 'track-0', { pan: 1 }),
    'clip-0',
    -3,
  );
  const { service, save, load } = await storeProject(project);
  service.failWhen((source) => source.includes('INTO clips'));

  await expect(save(edited, project)).rejects.toThrow('disk is full');
  expect(await load()).toEqual(project);
});

it('leaves no orphan rows when a project is deleted', async () => {
  const project = createDemoProject();
  const { database, countRows } = await storeProject(project);
  await database.write((sql) => deleteProject(sql, project.id));
  expect(TABLES.map(countRows)).toEqual([0, 0, 0, 0, 0]);
});

describe('an edit of a project with 8 × 500 clips', () => {
  const project = buildLargeProject(8, 500);
  const { id, patch } = project.tracks[3].clips[250];

  it.each([
    ['a move to another position', unwrap(moveClip(project, id, 3, 2100))],
    ['a change of a patch', unwrap(setClipPatch(project, id, addVoice(patch)))],
    ['a change of a track’s volume', updateTrack(project, 'track-3', { volumeDb: 0 })],
  ])('writes the project’s row and one more for %s', async (_description, edited) => {
    const { service, save } = await storeProject(project);
    const countChanges = () => service.query('SELECT total_changes() AS count')[0].count;
    const initialCount = countChanges();
    await save(edited, project);
    expect(countChanges() - initialCount).toBe(2);
  });
});

describe('the project list', () => {
  it.each([
    ['the demo', createDemoProject()],
    ['8 × 500 clips', buildLargeProject(8, 500)],
  ])('gets the same summary of %s from SQLite as from memory', async (_description, project) => {
    const { database } = await storeProject(project);
    expect(await database.read(loadProjectSummaries)).toEqual([summarizeProject(project)]);
  });

  it('reads no patch', async () => {
    const { service, database } = await storeProject(createDemoProject());
    service.failWhen((source) => source.includes('patches'));
    expect(await database.read(loadProjectSummaries)).toHaveLength(1);
  });
});
