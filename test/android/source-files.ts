import { readdirSync, readFileSync } from 'node:fs';

export function listFiles(directory, pathPattern) {
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => `${directory}/${relativePath}`)
    .filter((filePath) => pathPattern.test(filePath));
}

/** Returns the first capture group of every match. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

export const KOTLIN_SOURCES = listFiles('modules', /\/android\/src\/.*\.kt$/).map((filePath) =>
  readFileSync(filePath, 'utf8'),
);

/** The qualified names of the public top-level classes. */
export const KOTLIN_CLASS_NAMES = KOTLIN_SOURCES.flatMap((source) => {
  const [packageName] = findCaptures(source, /^package (\S+)/gm);
  return findCaptures(source, /^class (\w+)/gm).map((name) => `${packageName}.${name}`);
});

export const KOTLIN_MODULES = KOTLIN_SOURCES.flatMap((source) =>
  findCaptures(source, /\bName\("(\w+)"\)/g).map((name) => ({ name, source })),
);
