import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readPlist, resolveModules, setUpPrebuild } from './support';

const iosDirectory = setUpPrebuild('ios', { OVERPULSE_AUDIO_UNIT: '0' });

const readInfoPlist = () => readPlist(iosDirectory, 'Overpulse/Info.plist');
const readPrivacyManifest = () => readPlist(iosDirectory, 'Overpulse/PrivacyInfo.xcprivacy');
const readText = (filePath) => readFileSync(path.join(iosDirectory, filePath), 'utf8');

test('audio continues in the background', () => {
  expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
});

test('the documents directory is visible in Files', () => {
  expect(readInfoPlist()).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  });
});

test('the app runs in every orientation and in split view', () => {
  const infoPlist = readInfoPlist();
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(infoPlist.UIRequiresFullScreen).toBe(false);
});

test('the only permission request is the development launcher’s, which a release strips', () => {
  const usageKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  expect(readText('Overpulse.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPrivacyManifest()).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each(['DiskSpace', 'SystemBootTime'])('the privacy manifest gives a reason for %s', (name) => {
  expect(readPrivacyManifest().NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
  });
});

test('autolinking finds the engine module and both of its pods', () => {
  const module = resolveModules('apple').find(({ packageName }) => packageName === 'pulse-engine');
  expect(module).toMatchObject({
    pods: [{ podName: 'PulseEngineCore' }, { podName: 'PulseEngine' }],
    swiftModuleNames: ['PulseEngine'],
    modules: [{ class: 'PulseEngineModule' }],
  });
});

test.each(['Overpulse.xcodeproj/project.pbxproj', 'Podfile', 'Overpulse/Overpulse.entitlements'])(
  'OVERPULSE_AUDIO_UNIT=0 leaves the extension and its App Group out of %s',
  (filePath) => {
    expect(readText(filePath)).not.toMatch(/audio.?unit|application-groups/i);
  },
);
