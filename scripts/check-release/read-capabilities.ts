import { cpSync, existsSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { z } from '@/core/validation/zod';

import type { Capabilities } from './compare-capabilities';
import { ROOT_DIRECTORY, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets'];
const BACKUP_ATTRIBUTE_NAMES = ['android:allowBackup', 'android:dataExtractionRules'];

const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({
        infoPlist: z.looseObject({ UIBackgroundModes: z.array(z.string()) }),
        entitlements: z.record(z.string(), z.unknown()),
      }),
    }),
  }),
});
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(z.object({ sourceDir: z.string() })) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

/** Works on a copy, so the result does not depend on, or overwrite, the local android/ and ios/. */
function prebuildCopy(projectDirectory: string): void {
  mkdirSync(projectDirectory);
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo('cli', ['prebuild', '--no-install'], projectDirectory);
}

function runAutolinking(command: string): unknown {
  return JSON.parse(runExpo('autolinking', [command, '--platform', 'android', '--json']));
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies need a Gradle build. */
function listLibraryManifestPaths(): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { dependencies } = reactNativeModulesSchema.parse(runAutolinking('react-native-config'));
  return [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function readAndroidCapabilities(projectDirectory: string): Promise<Capabilities> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const appManifest = await readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
  );
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map(readAndroidManifestAsync),
  );
  const permissions = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const removedNames = permissions
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const attributes = getMainApplicationOrThrow(appManifest).$;
  return {
    androidPermissions: permissions
      .map(({ $ }) => $['android:name'])
      .filter((name) => !removedNames.includes(name)),
    androidBackupAttributes: BACKUP_ATTRIBUTE_NAMES.map((name) => `${name}=${attributes[name]}`),
  };
}

function readIosCapabilities(projectDirectory: string): Capabilities {
  const output = runExpo('cli', ['config', '--type', 'introspect', '--json'], projectDirectory);
  const { infoPlist, entitlements } = introspectionSchema.parse(JSON.parse(output))._internal
    .modResults.ios;
  return {
    iosInfoPlistKeys: Object.keys(infoPlist),
    iosBackgroundModes: infoPlist.UIBackgroundModes,
    iosEntitlements: Object.keys(entitlements),
  };
}

/** Generates the native projects in `projectDirectory`, which must not exist, and reads them. */
export async function readCapabilities(projectDirectory: string): Promise<Capabilities> {
  prebuildCopy(projectDirectory);
  return {
    ...(await readAndroidCapabilities(projectDirectory)),
    ...readIosCapabilities(projectDirectory),
  };
}
