import { readFileSync } from 'node:fs';

import ts from 'typescript';

import { rawNotificationSchema } from '../../src/platform/raw-notification';
import { findCaptures, KOTLIN_MODULES, KOTLIN_SOURCES, listFiles } from './source-files';

const KOTLIN_FUNCTION =
  /\b(Async)?Function(?:<\w+>)?\("(\w+)"\)(?: Coroutine)? \{(?: (\w+: .*?) ->)?/g;

const TYPESCRIPT_TYPES = {
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Int: 'number',
  Long: 'number',
  'Map<String, Boolean>': 'Record<string, boolean>',
  String: 'string',
};

const declarationSource = listFiles('modules', /^modules\/[\w-]+\/index\.ts$/)
  .map((filePath) => readFileSync(filePath, 'utf8'))
  .join('\n');
const interfaces = ts
  .createSourceFile('modules.ts', declarationSource, ts.ScriptTarget.Latest, true)
  .statements.filter(ts.isInterfaceDeclaration);

function readKotlinFunctions(source) {
  return [...source.matchAll(KOTLIN_FUNCTION)].map(([, asyncPrefix, name, parameterList = '']) => ({
    name,
    isAsync: asyncPrefix !== undefined,
    parameters: [...parameterList.matchAll(/(\w+): (\w+(?:<.*?>)?)/g)]
      .filter(([, , type]) => type !== 'Promise')
      .map(([, parameterName, type]) => `${parameterName}: ${TYPESCRIPT_TYPES[type] ?? type}`),
  }));
}

function readDeclaredFunctions(moduleName) {
  const { members } = interfaces.find(({ name }) => name.text === `${moduleName}Module`);
  return members.map((member) => ({
    name: member.name.text,
    isAsync: member.type.getText().startsWith('Promise<'),
    parameters: member.parameters.map((parameter) => parameter.getText()),
  }));
}

test('TypeScript requires exactly the modules that Kotlin defines', () => {
  const requiredNames = findCaptures(
    declarationSource,
    /requireNativeModule<(\w+)Module>\('\1'\)/g,
  );

  expect(new Set(requiredNames)).toEqual(new Set(KOTLIN_MODULES.map(({ name }) => name)));
});

describe.each(KOTLIN_MODULES)('$name', ({ name: moduleName, source }) => {
  test('has the declared functions and parameters', () => {
    const declaredFunctions = readDeclaredFunctions(moduleName).filter(
      ({ name }) => name !== 'addListener',
    );

    expect(new Set(readKotlinFunctions(source))).toEqual(new Set(declaredFunctions));
  });

  test('registers and sends the declared events', () => {
    const declaredNames = readDeclaredFunctions(moduleName).flatMap(({ parameters }) =>
      findCaptures(parameters.join(), /eventName: '(\w+)'/g),
    );
    const [eventList = ''] = findCaptures(source, /\bEvents\((.*)\)/g);

    expect({
      registeredNames: findCaptures(eventList, /"(\w+)"/g),
      sentNames: findCaptures(source, /sendEvent\("(\w+)"/g),
    }).toEqual({ registeredNames: declaredNames, sentNames: declaredNames });
  });
});

test('Kotlin enqueues exactly the declared event types', () => {
  const enqueuedTypes = findCaptures(KOTLIN_SOURCES.join('\n'), /enqueueEvent\(\w+, "(\w+)"/g);
  const declaredTypes = interfaces
    .filter(({ name }) => name.text.endsWith('QueueEvents'))
    .flatMap(({ members }) => members.map(({ name }) => name.text));

  expect(new Set(enqueuedTypes)).toEqual(new Set(declaredTypes));
});

test('the listener sends every field of rawNotificationSchema', () => {
  const source = KOTLIN_SOURCES.find((text) => text.includes('fun readNotificationFields'));

  expect(new Set(findCaptures(source, /"(\w+)" to /g))).toEqual(
    new Set(Object.keys(rawNotificationSchema.shape)),
  );
});
