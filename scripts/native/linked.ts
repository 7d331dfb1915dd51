// Reads what the linked libraries say of themselves: Gradle files, POMs, podspecs and manifests.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TRACKERS =
  /firebase|ml-?kit|analytics|crashlytics|sentry|appcenter|bugsnag|datatransport|play-services-(ads|measurement|code-scanner)/i;
const COMMENTS = /<!--[^]*?-->|^\s*(\/\/|#|\/?\*).*/gm;
/** Gradle configurations that put nothing into a release. */
const NOT_RELEASED = /^\s*(debug|test|androidTest|compileOnly)\w*[\s(]/;
const SKIPPED_FOLDERS = /^(node_modules|build|java|jni|cpp|res|debug\w*|test|androidTest)$/;
const ANDROID_FILES = /\.(gradle(\.kts)?|toml|pom)$|^AndroidManifest\.xml$/;

export const read = (...parts: string[]) => readFileSync(path.join(...parts), 'utf8');

/** All under a folder that bears on an Android release. */
export const androidFiles = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) return SKIPPED_FOLDERS.test(entry.name) ? [] : androidFiles(file);
    return ANDROID_FILES.test(entry.name) ? [file] : [];
  });

/** Any line counts, since Gradle has many ways to spell a dependency. */
export const trackersIn = (text: string) =>
  text
    .replace(COMMENTS, '')
    .split('\n')
    .filter((line) => TRACKERS.test(line) && !NOT_RELEASED.test(line))
    .map((line) => line.trim());

/** The permissions and components once the manifests are merged. Only the app can remove one. */
export function merged(app: string, libraries: string[]) {
  const tagsOf = (text: string) => text.replace(COMMENTS, '').match(/<\w[^>]+>/g) ?? [];
  const nameOf = (tag: string) => /android:name="([^"]+)"/.exec(tag)?.[1] ?? '';
  const removed = tagsOf(app)
    .filter((tag) => tag.includes('tools:node="remove"'))
    .map(nameOf);
  const kept = [app, ...libraries].flatMap(tagsOf).filter((tag) => !removed.includes(nameOf(tag)));
  const asked = kept.filter((tag) => tag.startsWith('<uses-permission')).map(nameOf);
  return {
    permissions: [...new Set(asked)].map((name) => name.replace('android.permission.', '')),
    trackers: kept.map(nameOf).filter((name) => TRACKERS.test(name)),
  };
}
