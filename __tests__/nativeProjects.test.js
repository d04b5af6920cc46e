// Guards the settings in android/ and ios/ that a successful build would not reveal as wrong.
import {spawnSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {name as appName} from '../app.json';
import {dependencies, version} from '../package.json';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_SOURCES = 'android/app/src/main/java/com/dryline';
const INFO_PLIST = 'ios/Dryline/Info.plist';
const IOS_ICONS = 'ios/Dryline/Images.xcassets/AppIcon.appiconset';
const XCODE_PROJECT = 'ios/Dryline.xcodeproj/project.pbxproj';
const PERMISSION_PATTERN = /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Returns the distinct values of the first capture group of `pattern` in a file. */
function findCaptures(path, pattern) {
  return [...new Set(Array.from(readText(path).matchAll(pattern), match => match[1]))];
}

test.each([`${ANDROID_SOURCES}/MainActivity.kt`, 'ios/Dryline/SceneDelegate.swift'])(
  '%s starts the component that the entry points register',
  path => {
    expect(readText(path)).toContain(`"${appName}"`);
  },
);

test.each([
  `${ANDROID_SOURCES}/MainApplication.kt`,
  'ios/Dryline/AppDelegate.swift',
  XCODE_PROJECT,
])('%s names the dev entry point', path => {
  expect(readText(path)).toContain('dev/index');
});

describe('Android', () => {
  test('the app and its libraries request only the permissions that the app uses', () => {
    const libraryManifests = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync);
    const removedPermissions = findCaptures(ANDROID_MANIFEST, /(\w+)" tools:node="remove"/g);

    const permissions = [ANDROID_MANIFEST, ...libraryManifests]
      .flatMap(path => findCaptures(path, PERMISSION_PATTERN))
      .filter(permission => !removedPermissions.includes(permission));

    expect(new Set(permissions)).toEqual(
      new Set(['ACCESS_COARSE_LOCATION', 'ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']),
    );
  });

  test('cleartext traffic depends on the build type', () => {
    expect(readText(ANDROID_MANIFEST)).toContain('usesCleartextTraffic="${usesCleartextTraffic}"');
  });

  test('only the debug build type uses the debug key', () => {
    const pattern = /(\w+) \{[^{}]*signingConfigs\.debug/g;

    expect(findCaptures('android/app/build.gradle', pattern)).toEqual(['debug']);
  });
});

describe('iOS', () => {
  test('the version equals the one in package.json', () => {
    expect(findCaptures(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([version]);
  });

  test('every source file and script that the Xcode project refers to exists', () => {
    const paths = findCaptures(XCODE_PROJECT, /(?:path = |\$SRCROOT\/)(\w+\/[\w./-]+)/g);

    expect(paths).toContain('Dryline/AppDelegate.swift');
    expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
  });

  test('Info.plist has no App Transport Security exception', () => {
    expect(readText(INFO_PLIST)).not.toContain('NSAppTransportSecurity');
  });

  test.each(['en', 'de'])('every usage description has a text in "%s"', language => {
    const pattern = /(NS\w+UsageDescription)/g;

    expect(findCaptures(`ios/Dryline/${language}.lproj/InfoPlist.strings`, pattern)).toEqual(
      findCaptures(INFO_PLIST, pattern),
    );
  });

  test('no app icon has an alpha channel', () => {
    const {images} = JSON.parse(readText(`${IOS_ICONS}/Contents.json`));

    const colorTypes = images.map(
      ({filename}) => readFileSync(`${IOS_ICONS}/${filename}`)[PNG_COLOR_TYPE_OFFSET],
    );

    expect(new Set(colorTypes)).toEqual(new Set([PNG_COLOR_TYPE_RGB]));
  });
});

describe('the iOS build phase that checks the API address', () => {
  function runCheck({configuration, envText}) {
    const directory = mkdtempSync(join(tmpdir(), 'dryline-env-'));
    const envPath = join(directory, '.env');
    if (envText !== undefined) {
      writeFileSync(envPath, envText);
    }
    const result = spawnSync('sh', ['ios/scripts/check-api-url.sh'], {
      encoding: 'utf8',
      env: {...process.env, CONFIGURATION: configuration, ENVFILE: envPath, SRCROOT: 'ios'},
    });
    rmSync(directory, {recursive: true});
    return result;
  }

  test.each([
    ['no .env file', undefined],
    ['the example file', readText('.env.example')],
    ['an http address', 'DRYLINE_API_URL=http://dryline.example'],
  ])('fails a release build with %s and names DRYLINE_API_URL', (_description, envText) => {
    expect(runCheck({configuration: 'Release', envText})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DRYLINE_API_URL'),
    });
  });

  test('passes a release build with an https address', () => {
    const envText = 'DRYLINE_API_URL="https://dryline.example"';

    expect(runCheck({configuration: 'Release', envText}).status).toBe(0);
  });

  test('passes a debug build with no .env file', () => {
    expect(runCheck({configuration: 'Debug'}).status).toBe(0);
  });
});
