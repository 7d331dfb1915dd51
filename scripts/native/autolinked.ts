import path from 'node:path';
import { androidFiles } from './linked';

interface ExpoModules {
  configuration?: { buildFromSource?: string[] };
  modules: {
    projects?: { name: string; sourceDir: string; publication?: { repository: string } }[];
    plugins?: { sourceDir: string }[];
    pods?: { podName: string; podspecDir: string }[];
  }[];
}

interface NativeModules {
  reactNativePath: string;
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string }; ios?: { podspecPath: string } } }
  >;
}

/** Runs `expo-modules-autolinking`, which Gradle and CocoaPods ask too. */
type Autolink = (...args: string[]) => Promise<string>;

async function ask(autolink: Autolink, expoPlatform: string, platform: string) {
  const [expo, native] = await Promise.all([
    autolink('resolve', '--platform', expoPlatform, '--json'),
    autolink('react-native-config', '--platform', platform, '--json'),
  ]);
  const { dependencies, reactNativePath } = JSON.parse(native) as NativeModules;
  const libraries = Object.values(dependencies);
  return { ...(JSON.parse(expo) as ExpoModules), libraries, reactNativePath };
}

/** The files of every library that is linked, also of those that another library brings. */
export async function linkedOnAndroid(autolink: Autolink): Promise<string[]> {
  const answer = await ask(autolink, 'android', 'android');
  const { modules, configuration, libraries, reactNativePath } = answer;
  const folders = modules.flatMap(({ projects = [], plugins = [] }) => [
    ...[...projects, ...plugins].map(({ sourceDir }) => sourceDir),
    // A prebuilt release brings what its POM lists, whatever its Gradle file would leave out.
    ...projects.flatMap(({ name, sourceDir, publication }) =>
      publication && !configuration?.buildFromSource?.includes(name)
        ? [path.join(sourceDir, '..', publication.repository)]
        : [],
    ),
  ]);
  folders.push(
    ...libraries.flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ...['ReactAndroid', 'gradle'].map((part) => path.join(reactNativePath, part)),
  );
  return [...new Set(folders)].flatMap(androidFiles);
}

export async function linkedOnApple(autolink: Autolink): Promise<string[]> {
  const { modules, libraries } = await ask(autolink, 'apple', 'ios');
  return [
    ...modules.flatMap(({ pods = [] }) =>
      pods.map(({ podName, podspecDir }) => path.join(podspecDir, `${podName}.podspec`)),
    ),
    ...libraries.flatMap(({ platforms }) => platforms.ios?.podspecPath || []),
  ];
}
