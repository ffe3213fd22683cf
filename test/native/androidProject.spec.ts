import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { resolveModules, setUpPrebuild } from './support';

const androidDirectory = setUpPrebuild('android');

const getAppManifestPath = (sourceSet) =>
  path.join(androidDirectory, 'app/src', sourceSet, 'AndroidManifest.xml');

async function readManifest(filePath) {
  return (await XML.readXMLAsync({ path: filePath })).manifest;
}

/** Applies the manifest merger's rule: the first manifest to name a permission decides it. */
async function getMergedPermissions(buildType) {
  const libraryManifestPaths = resolveModules('android')
    .flatMap(({ projects = [] }) => projects)
    .flatMap(({ sourceDir }) =>
      [buildType, 'main'].map((name) => path.join(sourceDir, 'src', name, 'AndroidManifest.xml')),
    );
  const manifestPaths = [buildType, 'main'].map(getAppManifestPath).concat(libraryManifestPaths);

  const isKeptByName = new Map();
  for (const filePath of manifestPaths.filter(existsSync)) {
    for (const { $ } of (await readManifest(filePath))['uses-permission'] ?? []) {
      const name = $['android:name'];
      if (!isKeptByName.has(name)) isKeptByName.set(name, $['tools:node'] !== 'remove');
    }
  }
  return [...isKeptByName.keys()].filter((name) => isKeptByName.get(name));
}

test('a release build asks only for vibration', async () => {
  expect(await getMergedPermissions('release')).toEqual(['android.permission.VIBRATE']);
});

test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (buildType) => {
  expect(await getMergedPermissions(buildType)).toContain('android.permission.INTERNET');
});

test('cloud backup is off', async () => {
  const { application } = await readManifest(getAppManifestPath('main'));
  expect(application[0].$['android:allowBackup']).toBe('false');
});

test('the activity follows the orientation of the device', async () => {
  const { application } = await readManifest(getAppManifestPath('main'));
  expect(application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('the app draws edge to edge', () => {
  const properties = readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
  expect(properties).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('the launcher icon has a monochrome layer', () => {
  const iconPath = 'app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml';
  expect(readFileSync(path.join(androidDirectory, iconPath), 'utf8')).toContain('<monochrome');
});

test('autolinking finds the engine module', () => {
  const module = resolveModules('android').find(
    ({ packageName }) => packageName === 'pulse-engine',
  );
  expect(module.projects[0].modules).toMatchObject([
    { classifier: 'com.overpulse.engine.PulseEngineModule' },
  ]);
});
