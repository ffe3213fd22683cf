import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import {
  CodeGenerator,
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPodfile,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

const TARGET_NAME = 'OverpulseAudioUnit';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

// Paths are relative to ios/.
const EXTENSION_DIRECTORY = '../targets/audio-unit/extension';
const ENTITLEMENTS_PATH = `${TARGET_NAME}/${TARGET_NAME}.entitlements`;
const INFO_PLIST_PATH = `${EXTENSION_DIRECTORY}/Info.plist`;
const SOURCE_PATHS = ['AudioUnitViewController.swift', 'ReactNativeHost.swift'].map(
  (fileName) => `${EXTENSION_DIRECTORY}/${fileName}`,
);
const FONT_PATHS = ['400Regular', '500Medium', '600SemiBold'].map(
  (weight) => `../node_modules/@expo-google-fonts/rubik/${weight}/Rubik_${weight}.ttf`,
);

interface BuildPhaseReference {
  value: string;
  comment: string;
}

const { unquote } = IOSConfig.XcodeUtils;

const getAppGroup = (config: ExpoConfig) => `group.${config.ios?.bundleIdentifier}`;

const withAppGroup: ConfigPlugin = (config) => {
  const entitlements = { [APP_GROUPS_KEY]: [getAppGroup(config)] };
  const configWithAppEntitlements = withEntitlementsPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, entitlements);
    return modConfig;
  });
  return withDangerousMod(configWithAppEntitlements, [
    'ios',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, ENTITLEMENTS_PATH);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, plist.build(entitlements));
      return modConfig;
    },
  ]);
};

const withPods: ConfigPlugin = (config) =>
  withPodfile(config, (modConfig) => {
    const podfile = modConfig.modResults;
    if (podfile.contents.includes(TARGET_NAME)) return modConfig;

    // A Podfile may have only one post_install hook.
    const { contents } = CodeGenerator.mergeContents({
      src: podfile.contents,
      newSrc: '    allow_application_apis_in_pods(installer)',
      anchor: /post_install do \|installer\|/,
      offset: 1,
      tag: 'audio-unit',
      comment: '#',
    });
    podfile.contents = `${contents}
require File.expand_path('${EXTENSION_DIRECTORY}/pods', __dir__)

target '${TARGET_NAME}' do
  use_audio_unit_pods!
end
`;
    return modConfig;
  });

function getBuildSettings(config: ExpoConfig, deploymentTarget: string): Record<string, string> {
  return {
    APPLICATION_EXTENSION_API_ONLY: 'YES',
    CODE_SIGN_ENTITLEMENTS: ENTITLEMENTS_PATH,
    // The App Store requires the extension's versions to equal the app's.
    CURRENT_PROJECT_VERSION: config.ios?.buildNumber ?? '1',
    MARKETING_VERSION: config.version ?? '1.0.0',
    INFOPLIST_FILE: INFO_PLIST_PATH,
    IPHONEOS_DEPLOYMENT_TARGET: deploymentTarget,
    OVERPULSE_APP_GROUP: getAppGroup(config),
    PRODUCT_BUNDLE_IDENTIFIER: `${config.ios?.bundleIdentifier}.AudioUnit`,
    SWIFT_VERSION: '5.0',
    TARGETED_DEVICE_FAMILY: '1,2',
  };
}

function applyBuildSettings(project: XcodeProject, listId: string, config: ExpoConfig): void {
  const deploymentTarget = unquote(project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET'));
  const settings = Object.entries(getBuildSettings(config, deploymentTarget));
  for (const { value } of project.pbxXCConfigurationList()[listId].buildConfigurations) {
    const { buildSettings } = project.pbxXCBuildConfigurationSection()[value];
    for (const [key, setting] of settings) buildSettings[key] = `"${setting}"`;
  }
}

function addFilesAndPhases(project: XcodeProject, targetId: string): void {
  const group = project.addPbxGroup([...SOURCE_PATHS, ...FONT_PATHS], TARGET_NAME, '.');
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);

  project.addBuildPhase(SOURCE_PATHS, 'PBXSourcesBuildPhase', 'Sources', targetId);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', targetId);
  project.addBuildPhase(FONT_PATHS, 'PBXResourcesBuildPhase', 'Resources', targetId);
  project.addBuildPhase([], 'PBXShellScriptBuildPhase', 'Bundle the plug-in view', targetId, {
    shellPath: '/bin/sh',
    shellScript: `/bin/bash "$PROJECT_DIR/${EXTENSION_DIRECTORY}/bundle.sh"`,
    alwaysOutOfDate: true,
  });
}

/** Xcode reports a dependency cycle when the app embeds an extension after its script phases. */
function moveEmbedPhaseAfterResources(project: XcodeProject): void {
  const phases: BuildPhaseReference[] = project.getFirstTarget().firstTarget.buildPhases;
  const embedPhases = phases.splice(-1);
  phases.splice(phases.findIndex(({ comment }) => comment === 'Resources') + 1, 0, ...embedPhases);
}

/** The `xcode` package would write each as the word "undefined". */
function deleteUndefinedValues(section: Record<string, Record<string, unknown>>): void {
  for (const entry of Object.values(section)) {
    for (const key of Object.keys(entry)) if (entry[key] === undefined) delete entry[key];
  }
}

const withTarget: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targets = IOSConfig.Target.getNativeTargets(project);
    if (targets.some(([, { name }]) => unquote(name) === TARGET_NAME)) return modConfig;

    // Without these sections, addTarget silently skips the app's dependency on the extension.
    project.hash.project.objects.PBXTargetDependency ??= {};
    project.hash.project.objects.PBXContainerItemProxy ??= {};
    const target = project.addTarget(TARGET_NAME, 'app_extension');
    moveEmbedPhaseAfterResources(project);
    applyBuildSettings(project, target.pbxNativeTarget.buildConfigurationList, modConfig);
    IOSConfig.DevelopmentTeam.updateDevelopmentTeamForPbxproj(project, modConfig.ios?.appleTeamId);
    addFilesAndPhases(project, target.uuid);
    deleteUndefinedValues(project.pbxFileReferenceSection());
    return modConfig;
  });

/** Adds the AUv3 extension of targets/audio-unit to the iOS project. */
const withAudioUnit: ConfigPlugin = (config) => withTarget(withPods(withAppGroup(config)));

export default withAudioUnit;
