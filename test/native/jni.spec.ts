import { readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeArrangement, encodePatch } from '@/audio/snapshot';
import { createDefaultPatch } from '@/domain/patch/patches';

import { createTemporaryDirectory, ROOT_DIRECTORY, runProgram } from './support';

const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/pulse-engine/android');
const TEST_DIRECTORY = path.join(ANDROID_DIRECTORY, 'desktop-tests');
/** The Kotlin sources that import nothing from Android or Expo. */
const PORTABLE_SOURCE_PATHS = ['AudioOutput', 'ExportJobs', 'LiveEngine', 'NativeBindings'].map(
  (name) => path.join(ANDROID_DIRECTORY, `src/main/java/com/overpulse/engine/${name}.kt`),
);

const buildDirectory = createTemporaryDirectory();
const testJarPath = path.join(buildDirectory, 'tests.jar');
const assertionsJarPath = path.join(findInstallDirectory('kotlinc'), 'lib/kotlin-test.jar');

/** Returns the parent of the bin directory that holds `program`. */
function findInstallDirectory(program) {
  return path.join(realpathSync(runProgram('which', [program]).stdout.trim()), '../..');
}

function writeSnapshots() {
  const patch = { ...createDefaultPatch(), baseRateHz: 220 };
  const timing = {
    startBeat: 0,
    lengthBeats: 2,
    fadeInBeats: 0,
    fadeOutBeats: 0,
    offsetSeconds: 0,
  };
  const clips = [{ id: 'clip', ...timing, gainDb: 0, patch }];
  const tracks = [{ id: 'track', volumeDb: 0, pan: 0, mute: false, solo: false, clips }];
  const project = { tempoBpm: 120, lengthBeats: 2, tracks, ratePoints: [] };
  const snapshots = {
    patch220Hz: encodePatch(patch),
    patch2Hz: encodePatch({ ...patch, baseRateHz: 2 }),
    oneSecondArrangement: encodeArrangement(project),
  };
  for (const [name, bytes] of Object.entries(snapshots)) {
    writeFileSync(path.join(buildDirectory, name), bytes);
  }
}

beforeAll(() => {
  runProgram('cmake', ['-S', ANDROID_DIRECTORY, '-B', buildDirectory], {
    env: { JAVA_HOME: findInstallDirectory('javac') },
  });
  runProgram('cmake', ['--build', buildDirectory, '--parallel', '2']);
  runProgram('kotlinc', [
    ...['-Werror', '-include-runtime', '-classpath', assertionsJarPath, '-d', testJarPath],
    ...PORTABLE_SOURCE_PATHS,
    TEST_DIRECTORY,
  ]);
  writeSnapshots();
});

const testClassNames = readdirSync(TEST_DIRECTORY)
  .filter((fileName) => fileName.endsWith('Test.kt'))
  .map((fileName) => path.basename(fileName, '.kt'));

describe.each(testClassNames)('%s', (className) => {
  const source = readFileSync(path.join(TEST_DIRECTORY, `${className}.kt`), 'utf8');
  const methodNames = [...source.matchAll(/fun `(.+)`/g)].map(([, name]) => name);

  test.each(methodNames)('%s', (methodName) => {
    const { stdout } = runProgram('java', [
      '-Xcheck:jni',
      `-Djava.library.path=${buildDirectory}`,
      `-DsnapshotDirectory=${buildDirectory}`,
      ...['-classpath', [testJarPath, assertionsJarPath].join(path.delimiter)],
      ...['com.overpulse.engine.FixturesKt', className, methodName],
    ]);
    // A failed Kotlin assertion has already thrown. -Xcheck:jni prints its warnings here.
    expect(stdout).toBe('');
  });
});
