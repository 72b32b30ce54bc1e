import {existsSync} from 'node:fs';
import {ALARM_SOUND_IDS} from '../../src/domain/alarm';
import {TIME_CHANGE_TASK} from '../../src/services/native/alarmDevice';
import {
  getAlarmChannelId,
  getChannelId,
  NOTIFICATION_ICON,
} from '../../src/services/native/notifications/androidResources';
import {FONTS} from '../../src/theme/metrics';
import {NIGHT_THEME} from '../../src/theme/themes';
import {PAYLOADS} from './notificationPayloads';
import {readText, readXml, resolvePath} from './projectFiles';

jest.mock('../../src/services/native/specs/NativeMoonlullIOS', () =>
  require('./nativeModulesMock'),
);

const MAIN = 'android/app/src/main';
const {manifest} = readXml(`${MAIN}/AndroidManifest.xml`);
const buildScript = readText('android/app/build.gradle');

const readKotlin = (name: string) =>
  readText(`${MAIN}/java/app/moonlull/${name}.kt`);

function listPermissions({isRemoved}: {isRemoved: boolean}): string[] {
  const permissions: Array<{name: string; node?: string}> =
    manifest['uses-permission'];
  return permissions
    .filter(({node}) => (node === 'remove') === isRemoved)
    .map(({name}) => name.replace('android.permission.', ''))
    .sort();
}

describe('manifest', () => {
  it('declares only the permissions that the app uses', () => {
    expect(listPermissions({isRemoved: false})).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it("declares or removes every permission in the libraries' manifests", () => {
    const {dependencies} = JSON.parse(readText('package.json'));
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(resolvePath(path)))
      .flatMap(
        path => readText(path).match(/(?<=android\.permission\.)\w+/g) ?? [],
      );

    expect(libraryPermissions).toContain('WRITE_EXTERNAL_STORAGE');
    expect([
      ...listPermissions({isRemoved: false}),
      ...listPermissions({isRemoved: true}),
    ]).toEqual(expect.arrayContaining(libraryPermissions));
  });

  it("declares the audio library's foreground service with both types", () => {
    expect(manifest.application.service).toMatchObject({
      name: 'com.swmansion.audioapi.system.CentralizedForegroundService',
      foregroundServiceType: 'mediaPlayback|microphone',
    });
  });

  it('receives changes of the time and the time zone', () => {
    expect(manifest.application.receiver['intent-filter'].action).toEqual([
      {name: 'android.intent.action.TIME_SET'},
      {name: 'android.intent.action.TIMEZONE_CHANGED'},
    ]);
  });

  it('does not show the activity over the lock screen by default', () => {
    expect(manifest.application.activity).not.toHaveProperty('showWhenLocked');
  });

  it('keeps the data out of backups and device transfers', () => {
    const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)[
      'data-extraction-rules'
    ];
    const exclusions = ['root', 'file', 'database', 'sharedpref'].map(
      domain => ({domain, path: '.'}),
    );

    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(rules).toEqual({
      'cloud-backup': {exclude: exclusions},
      'device-transfer': {exclude: exclusions},
    });
  });
});

describe('names shared with JS', () => {
  it.each([
    ...ALARM_SOUND_IDS.map(getAlarmChannelId),
    ...[
      PAYLOADS.ringing,
      PAYLOADS.missed,
      PAYLOADS.focus,
      PAYLOADS.monitor,
    ].map(getChannelId),
  ])('creates and names the channel %s', channelId => {
    const {resources} = readXml(`${MAIN}/res/values/strings.xml`);

    expect(readKotlin('NotificationChannels')).toContain(`"${channelId}"`);
    expect(resources.string).toContainEqual(
      expect.objectContaining({name: `channel_${channelId}`}),
    );
  });

  it('starts the headless task that JS registers', () => {
    expect(readKotlin('TimeChangeReceiver')).toContain(
      `TASK_NAME = "${TIME_CHANGE_TASK}"`,
    );
  });
});

describe('resources', () => {
  it.each([
    ...ALARM_SOUND_IDS.map(id => [`raw/alarm_${id}.mp3`, '@raw/alarm_*']),
    ['raw/focus_tone.mp3', '@raw/focus_tone'],
    [`drawable/${NOTIFICATION_ICON}.xml`, `@drawable/${NOTIFICATION_ICON}`],
    ['drawable-nodpi/now_playing.png', '@drawable/now_playing'],
  ])('has %s, and keeps it from the shrinker', (path, keepPattern) => {
    const {resources} = readXml(`${MAIN}/res/raw/moonlull_keep.xml`);

    expect(existsSync(resolvePath(MAIN, 'res', path))).toBe(true);
    expect(resources.keep.split(',')).toContain(keepPattern);
  });

  it('has an adaptive icon with a monochrome layer', () => {
    const icon = readXml(`${MAIN}/res/mipmap-anydpi/ic_launcher.xml`)[
      'adaptive-icon'
    ];

    expect(Object.keys(icon)).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  it('launches on the Night background', () => {
    const {color} = readXml(`${MAIN}/res/values/colors.xml`).resources;
    const {style} = readXml(`${MAIN}/res/values/styles.xml`).resources;

    expect(style.item).toContainEqual({
      name: 'android:windowBackground',
      '#text': '@color/launch_background',
    });
    expect(color).toContainEqual({
      name: 'launch_background',
      '#text': NIGHT_THEME.backgroundGradient[0],
    });
  });
});

describe('build', () => {
  it("copies a font for each of the theme's families", () => {
    const styleNames = buildScript.match(/(?<="\d00)[A-Za-z]+(?=")/g);

    expect(styleNames?.map(name => `Figtree-${name}`)).toEqual(
      Object.values(FONTS),
    );
  });

  it('does not sign a release with the debug key', () => {
    expect(buildScript).toMatch(
      /release \{\s+signingConfig signingConfigs\.release/,
    );
  });

  it.each([
    'disableAudioapiFFmpeg',
    'disableAudioapiStaticExternalLibs',
    'edgeToEdgeEnabled',
  ])('sets %s', property => {
    expect(readText('android/gradle.properties').split('\n')).toContain(
      `${property}=true`,
    );
  });
});
