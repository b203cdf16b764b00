import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { dependencies } from '../package.json';
import { outputOf } from '../test/release/outputOf';

const read = (file: string) => readFileSync(file, 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');

/** The App Store refuses a build that mentions one of these without its text, even if it never calls it. */
const USAGE_TEXTS = {
  requestAlwaysAuthorization: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  requestWhenInUseAuthorization: 'NSLocationWhenInUseUsageDescription',
  AVAudioEngine: 'NSMicrophoneUsageDescription',
  AVCaptureDevice: 'NSCameraUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CMMotionActivityManager: 'NSMotionUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  EKEventStore: 'NSCalendarsUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  SFSpeechRecognizer: 'NSSpeechRecognitionUsageDescription',
};

test('each guarded iOS API that a library mentions has its text, in both languages', async () => {
  const mentions = await outputOf([
    ...['grep', '-rohwE', Object.keys(USAGE_TEXTS).join('|')],
    ...['m', 'mm', 'swift'].map(type => `--include=*.${type}`),
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ]);
  for (const file of [
    'Info.plist',
    'es.lproj/InfoPlist.strings',
    'en.lproj/InfoPlist.strings',
  ]) {
    for (const api of new Set(mentions.trim().split('\n'))) {
      expect(read(`ios/MiLinea/${file}`)).toContain(USAGE_TEXTS[api]);
    }
  }
});

test("the Podfile lifts every target of the Pods project to the app's iOS version", () => {
  expect(read('ios/Podfile')).toMatch(
    /pods_project\.targets.*IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
  );
});

test("Android asks for no more than Play's policy allows for what the app does", () => {
  const asked = [
    ...manifest.matchAll(/"android\.permission\.(\w+)"(?!.*"remove")/g),
  ].map(([, name]) => name);
  const [, target] = read('android/build.gradle').match(
    /targetSdkVersion = (\d+)/,
  );
  const barred = [
    'ACCESS_FINE_LOCATION',
    'READ_MEDIA_IMAGES',
    // From there, picking one contact must go through the system's picker.
    ...(Number(target) >= 37 ? ['READ_CONTACTS'] : []),
  ];

  expect(asked).toContain('ACCESS_COARSE_LOCATION');
  expect(asked.filter(name => barred.includes(name))).toEqual([]);
});

test("Sentry's Android SDK sends no report of a freeze, which could not be filtered", () => {
  expect(manifest).toContain('"io.sentry.anr.enable" android:value="false"');
});
