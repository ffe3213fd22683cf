import { readFileSync } from 'node:fs';
import path from 'node:path';

import typescript from 'typescript';

import { ROOT_DIRECTORY, runProgram } from './support';

const ENGINE_TYPES = 'modules/pulse-engine/src/types.ts';

const readSource = (filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

const formatSignature = (isAsync, name, parameterNames) =>
  `${isAsync ? 'async ' : ''}${name}(${parameterNames.join(', ')})`;

/** The methods of the file's `…Module` interfaces, except the one that Expo provides. */
function getDeclaredSignatures(filePath) {
  const { ScriptTarget, createSourceFile, isInterfaceDeclaration } = typescript;
  return createSourceFile(filePath, readSource(filePath), ScriptTarget.Latest, true)
    .statements.filter((node) => isInterfaceDeclaration(node) && node.name.text.endsWith('Module'))
    .flatMap(({ members }) => [...members])
    .filter(({ name }) => name.text !== 'addListener')
    .map(({ name, type, parameters }) =>
      formatSignature(
        type.getText().startsWith('Promise<'),
        name.text,
        parameters.map((parameter) => parameter.name.text),
      ),
    );
}

/** The `Function` and `AsyncFunction` definitions of a Swift or Kotlin module. */
function getDefinedSignatures(filePath) {
  const definitionPattern = /(Async)?Function(?:<.+>)?\("(\w+)"\) \{(.*)/g;
  return [...readSource(filePath).matchAll(definitionPattern)].map(([, isAsync, name, closure]) =>
    formatSignature(isAsync, name, closure.match(/\w+(?=: [A-Z[])/g) ?? []),
  );
}

test.each([
  ['modules/pulse-engine/ios/PulseEngineModule.swift', ENGINE_TYPES],
  [
    'modules/pulse-engine/android/src/main/java/com/overpulse/engine/PulseEngineModule.kt',
    ENGINE_TYPES,
  ],
  ['targets/audio-unit/ios/PulsePluginModule.swift', 'src/plugin/pluginModule.ts'],
])('%s defines the functions of %s', (nativePath, typesPath) => {
  const declaredSignatures = getDeclaredSignatures(typesPath);
  expect(declaredSignatures).not.toEqual([]);
  expect(getDefinedSignatures(nativePath).sort()).toEqual(declaredSignatures.sort());
});

test('the Kotlin sources pass ktlint', () => {
  const { stdout } = runProgram('ktlint', ['modules/pulse-engine/android/**/*.kt']);
  expect(stdout).toBe('');
});

test.each([
  'modules/pulse-engine/PulseEngineCore.podspec',
  'modules/pulse-engine/ios/PulseEngine.podspec',
  'targets/audio-unit/ios/PulsePlugin.podspec',
])('%s is valid Ruby', (filePath) => {
  expect(runProgram('ruby', ['-c', filePath]).stdout).toContain('Syntax OK');
});

test.each(['pulse_engine.h', 'pulse_plugin.h'])('%s is plain C, as Swift requires', (fileName) => {
  const headerPath = `modules/pulse-engine/cpp/include/${fileName}`;
  expect(runProgram('cc', ['-std=c99', '-pedantic', '-fsyntax-only', headerPath]).stderr).toBe('');
});
