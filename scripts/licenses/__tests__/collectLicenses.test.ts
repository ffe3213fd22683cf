import bundledGroups from '@/assets/licenses.json';

import { dependencies } from '../../../package.json';
import { collectLicenses } from '../collectLicenses';

const findGroup = (componentName) =>
  bundledGroups.find((group) => group.components.some(({ name }) => name === componentName));

test('assets/licenses.json is current (run scripts/generateLicenses.ts)', () => {
  expect(bundledGroups).toEqual(collectLicenses());
});

test('every production dependency but the development client is credited', () => {
  const uncreditedNames = Object.keys(dependencies).filter((name) => !findGroup(name));

  expect(uncreditedNames).toEqual(['expo-dev-client']);
});

test.each([
  ['Rubik', 'SIL OPEN FONT LICENSE'],
  ['Oboe', 'Apache License'],
  ['scheduler', 'Permission is hereby granted'],
])('%s is listed with its terms', (componentName, expectedPhrase) => {
  expect(findGroup(componentName).terms).toContain(expectedPhrase);
});

test('every group has terms', () => {
  expect(bundledGroups.filter((group) => group.terms === '')).toEqual([]);
});
