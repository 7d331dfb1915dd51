import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TRACKERS =
  /firebase|ml-?kit|analytics|crashlytics|sentry|play-services-(ads|measurement|code-scanner)/i;
const DEPENDENCY_LINE = /^\s*(implementation|api|runtimeOnly|\w+\.dependency)\b/;

export const read = (...parts: string[]) => readFileSync(path.join(...parts), 'utf8');

/** A library's Gradle files and podspecs, which sit at its top or one folder down. */
export const buildFiles = (folder: string) =>
  ['.', 'ios', 'android']
    .map((part) => path.join(folder, part))
    .filter((part) => existsSync(part))
    .flatMap((part) => readdirSync(part).map((name) => path.join(part, name)))
    .filter((file) => /(\.podspec|build\.gradle(\.kts)?)$/.test(file));

export const trackersIn = (buildFile: string) =>
  buildFile.split('\n').filter((line) => DEPENDENCY_LINE.test(line) && TRACKERS.test(line));

/** What is asked for once the manifests are merged. */
export function permissionsIn(manifests: string[]): string[] {
  const tags = manifests.flatMap(
    (text) => text.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]+>/g) ?? [],
  );
  const nameOf = (tag: string) => /android:name="[^"]*?(\w+)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
}
