import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseGroup } from '../../src/screens/settings/licenseGroup';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^\s*Copyright (?:\(c\)|©|\d).*$/gim;
const MIT_TITLE_PATTERN = /^\s*\(?(?:The )?MIT Licen[cs]e(?: \(MIT\))?\)?/i;

/** Build and debugging tools that production dependencies declare. No release contains them. */
const TOOL_PATTERN = new RegExp(
  [
    '^@babel/(?!runtime$)',
    '^babel-',
    '^@types/',
    '^@expo/(cli|config|dev|env|fingerprint|image-utils|local-build|log-box|metro|plist)',
    '^@react-native/(codegen|community-cli-plugin|gradle-plugin)$',
    '^(expo-dev-client|expo-modules-autolinking|metro-source-map|react-devtools-core)$',
    '^(commander|convert-source-map|tinyglobby|ws|xml2js|yargs)$',
  ].join('|'),
);

interface Manifest {
  name: string;
  license: string;
  dependencies?: Record<string, string>;
}

interface Notice {
  componentName: string;
  licenseName: string;
  text: string;
}

const RUBIK_LICENSE = {
  licenseName: 'OFL-1.1',
  filePath: 'node_modules/@expo-google-fonts/rubik/LICENSE_FONT',
};
const APACHE_LICENSE = { licenseName: 'Apache-2.0', filePath: 'scripts/licenses/Apache-2.0.txt' };
const GOOGLE_BSD_LICENSE = {
  licenseName: 'BSD-3-Clause',
  filePath: 'scripts/licenses/BSD-3-Clause-Google.txt',
};

/**
 * Components whose notice is not the licence file of an npm package: the font, Oboe, and the native
 * libraries inside React Native. Boost and {fmt} ask for no notice in compiled form.
 */
const OTHER_NOTICES = [
  { componentName: 'Rubik', copyright: '', ...RUBIK_LICENSE },
  { componentName: 'Oboe', copyright: '', ...APACHE_LICENSE },
  { componentName: 'Folly', copyright: '', ...APACHE_LICENSE },
  {
    componentName: 'fast_float',
    copyright: 'Copyright (c) 2021 The fast_float authors',
    ...APACHE_LICENSE,
  },
  { componentName: 'glog', copyright: 'Copyright (c) Google Inc.', ...GOOGLE_BSD_LICENSE },
  {
    componentName: 'double-conversion',
    copyright: 'Copyright (c) the V8 project authors',
    ...GOOGLE_BSD_LICENSE,
  },
];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Searches as Node does; `require.resolve` refuses packages that do not export their manifest. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (fromDirectory === ROOT_DIRECTORY) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

function findShippedPackageDirectories(): string[] {
  const directories = new Set([ROOT_DIRECTORY]);
  // Iteration also visits the entries that it adds.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!TOOL_PATTERN.test(name)) directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

function readPackageNotice(directory: string): Notice {
  const { name, license } = readManifest(directory);
  const fileName = readdirSync(directory)
    .sort()
    .find((entry) => LICENSE_FILE_PATTERN.test(entry));
  return {
    componentName: name,
    // In "MIT AND OFL-1.1" the first licence covers the package's code.
    licenseName: license.replace(/ AND .*/, ''),
    text: fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '',
  };
}

/** Removes what differs between copies of one licence, and unwraps lines for a narrow screen. */
function extractTerms(text: string): string {
  return text
    .replace(MIT_TITLE_PATTERN, '')
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{5,}/g, '').replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function extractCopyright(text: string): string {
  return (text.match(COPYRIGHT_LINE_PATTERN) ?? []).map((line) => line.trim()).join('\n');
}

/** Ignores quotation marks, wrapping and case. */
function getComparisonKey(terms: string): string {
  return terms.toLowerCase().replace(/\W/g, '');
}

/** Groups the shipped components by their licence's terms, so that each text is stored once. */
export function collectLicenses(): LicenseGroup[] {
  const notices: Notice[] = [
    ...OTHER_NOTICES.map(({ filePath, copyright, ...names }) => ({
      ...names,
      text: `${copyright}\n${readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')}`,
    })),
    ...findShippedPackageDirectories().map(readPackageNotice),
  ];

  // A package without a licence file is listed under the first text of the licence it declares.
  const findText = (licenseName: string) =>
    notices.find((notice) => notice.licenseName === licenseName && notice.text)?.text ?? '';

  const groups = new Map<string, LicenseGroup>();
  for (const { componentName, licenseName, text } of notices) {
    const terms = extractTerms(text || findText(licenseName));
    const key = getComparisonKey(terms);
    const group = groups.get(key) ?? { licenseName, components: [], terms };
    if (!group.components.some(({ name }) => name === componentName)) {
      group.components.push({ name: componentName, copyright: extractCopyright(text) });
    }
    groups.set(key, group);
  }
  return [...groups.values()];
}
