import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFEST = 'android/src/main/AndroidManifest.xml';

let project;
const generated = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'manifests-'));
  for (const path of ['app.json', 'package.json', 'plugins', 'assets/images']) cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], { cwd: project, env, stdio: 'pipe' });
});
afterAll(() => rmSync(project, { recursive: true }));

function permissionsIn(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

test('Android asks for the microphone, audio and the network alone, libraries included', () => {
  const libraries = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => join(folder, LIBRARY_MANIFEST))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const listed = [generated(MANIFEST), ...libraries].flatMap(permissionsIn);
  const asked = new Set(listed.map(({ name }) => name));
  for (const { name, isRemoved } of listed) if (isRemoved) asked.delete(name);
  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
  ]);
});

test('Android allows no cleartext traffic, cloud backup or update check, and has room for a full library', () => {
  const manifest = generated(MANIFEST);
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:name="expo.modules.updates.ENABLED" android:value="false"');
  expect(generated('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
});

test('iOS asks for the microphone and background audio alone', () => {
  const info = generated('ios/ChordChartMusic/Info.plist').replace(/\s+</g, '<');
  expect(info.match(/\w+UsageDescription/g)).toEqual(['NSMicrophoneUsageDescription']);
  expect(info).toContain('<key>UIBackgroundModes</key><array><string>audio</string></array>');
  expect(info).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(generated('ios/ChordChartMusic/ChordChartMusic.entitlements')).not.toContain('<key>');
});

test.each(['chordchart', 'irealb', 'irealbook'])('both phones open %s:// links', (scheme) => {
  expect(generated(MANIFEST)).toContain(`android:scheme="${scheme}"`);
  expect(generated('ios/ChordChartMusic/Info.plist')).toContain(`<string>${scheme}</string>`);
});
