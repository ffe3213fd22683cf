import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import {
  readPlist,
  resolveAudioUnitModules,
  resolveModules,
  runProgram,
  setUpPrebuild,
} from './support';

const APPLICATION_ID = 'org.example.pulse';
const TARGET_NAME = 'OverpulseAudioUnit';
const { getPbxproj, unquote } = IOSConfig.XcodeUtils;

const env = {
  OVERPULSE_APPLICATION_ID: APPLICATION_ID,
  OVERPULSE_APPLE_TEAM_ID: 'ABCDE12345',
  OVERPULSE_AUDIO_UNIT: '1',
};
const iosDirectory = setUpPrebuild('ios', env);

let project;
let extensionTarget;
let appTarget;

beforeAll(() => {
  project = getPbxproj(path.dirname(iosDirectory));
  [, extensionTarget] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  appTarget = project.getFirstTarget().firstTarget;
});

function getObject(id) {
  return Object.values(project.hash.project.objects).find((section) => id in section)[id];
}

function getBuildSettings(target, configurationName = 'Release') {
  const { buildConfigurations } = getObject(target.buildConfigurationList);
  const { value } = buildConfigurations.find(({ comment }) => comment === configurationName);
  const settings = Object.entries(getObject(value).buildSettings);
  return Object.fromEntries(settings.map(([key, setting]) => [key, unquote(String(setting))]));
}

const getPhases = (target) => target.buildPhases.map(({ value }) => getObject(value));

function getPhaseFilePaths(target, phaseType) {
  const { files } = getPhases(target).find(({ isa }) => isa === phaseType);
  return files.map(({ value }) => unquote(getObject(getObject(value).fileRef).path));
}

const readInfoPlist = () =>
  readPlist(iosDirectory, getBuildSettings(extensionTarget).INFOPLIST_FILE);
const isExistingFile = (filePath) => existsSync(path.join(iosDirectory, filePath));

describe('the target', () => {
  test.each(['Debug', 'Release'])('is signed as an extension of the app in %s', (name) => {
    expect(getBuildSettings(extensionTarget, name)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `${APPLICATION_ID}.AudioUnit`,
      DEVELOPMENT_TEAM: 'ABCDE12345',
      APPLICATION_EXTENSION_API_ONLY: 'YES',
      LD_RUNPATH_SEARCH_PATHS: expect.stringContaining('@executable_path/../../Frameworks'),
    });
  });

  test('has the versions and the deployment target of the app', () => {
    const appInfoPlist = readPlist(iosDirectory, 'Overpulse/Info.plist');
    expect(getBuildSettings(extensionTarget)).toMatchObject({
      MARKETING_VERSION: appInfoPlist.CFBundleShortVersionString,
      CURRENT_PROJECT_VERSION: appInfoPlist.CFBundleVersion,
      IPHONEOS_DEPLOYMENT_TARGET: getBuildSettings(appTarget).IPHONEOS_DEPLOYMENT_TARGET,
    });
  });

  test('is built before the app', () => {
    const dependencies = appTarget.dependencies.map(({ value }) => getObject(value).target);
    expect(dependencies.map(getObject)).toEqual([extensionTarget]);
  });

  test('is embedded in the app', () => {
    expect(getPhaseFilePaths(appTarget, 'PBXCopyFilesBuildPhase')).toEqual([
      `${TARGET_NAME}.appex`,
    ]);
  });

  test('is embedded right after the resources, ahead of the late script phases', () => {
    const phaseTypes = getPhases(appTarget).map(({ isa }) => isa);
    expect(phaseTypes.indexOf('PBXCopyFilesBuildPhase')).toBe(
      phaseTypes.indexOf('PBXResourcesBuildPhase') + 1,
    );
  });

  test('compiles the principal class', () => {
    const className = readInfoPlist().NSExtension.NSExtensionPrincipalClass.split('.').at(-1);
    const sources = getPhaseFilePaths(extensionTarget, 'PBXSourcesBuildPhase').map((filePath) =>
      readFileSync(path.join(iosDirectory, filePath), 'utf8'),
    );
    expect(sources.join()).toContain(`class ${className}: AUViewController, AUAudioUnitFactory`);
  });

  test('copies every font that it registers', () => {
    const fontPaths = getPhaseFilePaths(extensionTarget, 'PBXResourcesBuildPhase');
    const fontNames = fontPaths.filter(isExistingFile).map((filePath) => path.basename(filePath));
    expect(fontNames).toEqual(readInfoPlist().UIAppFonts);
  });

  test('runs the bundling script', () => {
    const [, scriptPath] = getPhases(extensionTarget)
      .at(-1)
      .shellScript.match(/\$PROJECT_DIR\/(.+\.sh)/);
    expect(isExistingFile(scriptPath)).toBe(true);
  });

  test('has no undefined value', () => {
    expect(readFileSync(project.filepath, 'utf8')).not.toMatch(/Rubik.*undefined|appex.*undefined/);
  });
});

describe('Info.plist', () => {
  test('declares an Audio Unit with a view', () => {
    expect(readInfoPlist().NSExtension.NSExtensionPointIdentifier).toBe('com.apple.AudioUnit-UI');
  });

  test('registers an instrument and a MIDI processor', () => {
    const component = {
      subtype: expect.stringMatching(/^.{4}$/),
      manufacturer: expect.stringMatching(/^.{4}$/),
      name: expect.stringMatching(/^Overpulse: /),
      version: expect.any(Number),
      sandboxSafe: true,
    };
    expect(readInfoPlist().NSExtension.NSExtensionAttributes.AudioComponents).toMatchObject([
      { ...component, type: 'aumu' },
      { ...component, type: 'aumi' },
    ]);
  });
});

test('the app and the extension move their debug information into a source map', () => {
  for (const target of [appTarget, extensionTarget]) {
    expect(getBuildSettings(target).SOURCEMAP_FILE).toBe('$(TARGET_TEMP_DIR)/bundle.map');
  }
});

test('the app and the extension share one App Group', () => {
  const entitlements = [appTarget, extensionTarget].map((target) =>
    readPlist(iosDirectory, getBuildSettings(target).CODE_SIGN_ENTITLEMENTS),
  );
  const expected = { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] };
  expect(entitlements).toEqual([expected, expected]);
});

describe('the pods', () => {
  const getNames = (modules) => modules.map(({ packageName }) => packageName);

  test('are declared in a valid Podfile', () => {
    const podfilePath = path.join(iosDirectory, 'Podfile');
    expect(runProgram('ruby', ['-c', podfilePath]).stdout).toContain('Syntax OK');
    expect(readFileSync(podfilePath, 'utf8')).toContain(`target '${TARGET_NAME}' do`);
  });

  test('include the bridge module in the extension alone', () => {
    expect(getNames(resolveAudioUnitModules())).toContain('audio-unit');
    expect(getNames(resolveModules('apple'))).not.toContain('audio-unit');
  });

  test('include no module that takes over the root view', () => {
    expect(resolveAudioUnitModules().flatMap((module) => module.reactDelegateHandlers)).toEqual([]);
  });
});

test('a prebuild over the existing project adds nothing twice', () => {
  const readGeneratedFiles = () =>
    [project.filepath, path.join(iosDirectory, 'Podfile')].map((file) =>
      readFileSync(file, 'utf8'),
    );
  const expectedFiles = readGeneratedFiles();
  runProgram('npx', ['expo', 'prebuild', '--no-install', '--no-clean', '--platform', 'ios'], {
    cwd: path.dirname(iosDirectory),
    env,
  });
  expect(readGeneratedFiles()).toEqual(expectedFiles);
});
