import {existsSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {parse, type PlistObject} from 'plist';
import {ALARM_SOUND_IDS} from '../../src/domain/alarm';
import {FONTS} from '../../src/theme/metrics';
import {NIGHT_THEME} from '../../src/theme/themes';
import {readText, readXml, resolvePath} from './projectFiles';

interface ProjectObject {
  path?: string;
  fileRef: string;
  children: Array<{value: string}>;
  files: Array<{value: string}>;
  buildSettings: Record<string, string>;
}

const APP = 'ios/Moonlull';
const readPlist = (name: string) =>
  parse(readText(`${APP}/${name}`)) as PlistObject;
const info = readPlist('Info.plist');

const sections: Record<string, Record<string, ProjectObject>> = require('xcode')
  .project(resolvePath('ios/Moonlull.xcodeproj/project.pbxproj'))
  .parseSync().hash.project.objects;

/** The parser stores each object's comment as a string beside it. */
const listObjects = (sectionName: string) =>
  Object.values(sections[sectionName]).filter(
    value => typeof value === 'object',
  );

const unquote = (value = '') => value.replaceAll('"', '');

/** Returns the absolute paths of the files in the app's build phase `sectionName`. */
function listBuildFiles(sectionName: string): string[] {
  return listObjects(sectionName)[0].files.map(({value: buildFileId}) => {
    const {fileRef} = sections.PBXBuildFile[buildFileId];
    const group = listObjects('PBXGroup').find(({children}) =>
      children.some(({value}) => value === fileRef),
    );
    return resolvePath(
      'ios',
      unquote(group?.path),
      unquote(sections.PBXFileReference[fileRef].path),
    );
  });
}

const resourcePaths = listBuildFiles('PBXResourcesBuildPhase');
const resourceNames = resourcePaths.map(path => basename(path));

describe('Xcode project', () => {
  it('references only files that exist', () => {
    const paths = [...resourcePaths, ...listBuildFiles('PBXSourcesBuildPhase')];

    expect(paths.filter(path => !existsSync(path))).toEqual([]);
  });

  it('compiles the native module that codegen provides', () => {
    const {modulesProvider} = JSON.parse(readText('package.json')).codegenConfig
      .ios;

    expect(listBuildFiles('PBXSourcesBuildPhase')).toContain(
      resolvePath(APP, `${modulesProvider.MoonlullIOS}.mm`),
    );
  });

  it('bundles every notification sound', () => {
    const alarmClips = ALARM_SOUND_IDS.flatMap(soundId =>
      ['soft', 'rising', 'full'].map(clip => `alarm_${soundId}_${clip}.caf`),
    );

    expect(resourceNames).toEqual(
      expect.arrayContaining([...alarmClips, 'focus_tone.caf']),
    );
  });

  it.each(['now_playing.png', 'PrivacyInfo.xcprivacy'])('bundles %s', name => {
    expect(resourceNames).toContain(name);
  });

  it.each(Object.values(FONTS))(
    'bundles and registers a font named %s',
    postScriptName => {
      // A font's name table holds UTF-16BE.
      const encodedName = Buffer.from(postScriptName, 'utf16le').swap16();
      const fontPath = resourcePaths.find(
        path =>
          path.endsWith('.ttf') && readFileSync(path).includes(encodedName),
      );

      expect(info.UIAppFonts).toContain(basename(fontPath ?? ''));
    },
  );

  it("has the package's version and the entitlements in both configurations", () => {
    const expectedSettings = expect.objectContaining({
      MARKETING_VERSION: JSON.parse(readText('package.json')).version,
      CODE_SIGN_ENTITLEMENTS: 'Moonlull/Moonlull.entitlements',
    });
    const appSettings = listObjects('XCBuildConfiguration')
      .map(({buildSettings}) => buildSettings)
      .filter(settings => settings.INFOPLIST_FILE);

    expect(appSettings).toEqual([expectedSettings, expectedSettings]);
  });
});

describe('capabilities', () => {
  it('gives a purpose for each protected resource, and names no other', () => {
    const purposes = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const sentence = expect.stringMatching(/^[A-Z].{40,}\.$/);

    expect(Object.fromEntries(purposes)).toEqual({
      NSLocationAlwaysAndWhenInUseUsageDescription: sentence,
      NSLocationWhenInUseUsageDescription: sentence,
      NSMicrophoneUsageDescription: sentence,
      NSPhotoLibraryAddUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence,
    });
  });

  it('runs in the background for audio only', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  it('is entitled to time-sensitive notifications only', () => {
    expect(readPlist('Moonlull.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('supports portrait and landscape', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it("declares no tracking, and only the weather's coarse location", () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType:
            'NSPrivacyCollectedDataTypeCoarseLocation',
          NSPrivacyCollectedDataTypeLinked: false,
        },
      ],
    });
  });

  it.each([
    "setup_permissions(['LocationWhenInUse', 'Microphone', 'Notifications'])",
    "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
    "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
  ])('has %s in the Podfile', line => {
    expect(readText('ios/Podfile').split('\n')).toContain(line);
  });
});

describe('artwork', () => {
  it('has a 1024 px icon without an alpha channel', () => {
    const png = readFileSync(
      resolvePath(APP, 'Images.xcassets/AppIcon.appiconset/AppIcon.png'),
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      isRgb: png[25] === 2,
    };

    expect(header).toEqual({width: 1024, height: 1024, isRgb: true});
  });

  it('launches on the Night background', () => {
    const {view} = readXml(`${APP}/LaunchScreen.storyboard`).document.scenes
      .scene.objects.viewController;
    const colorSet = JSON.parse(
      readText(
        `${APP}/Images.xcassets/${view.color[0].name}.colorset/Contents.json`,
      ),
    );
    const {red, green, blue} = colorSet.colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
      NIGHT_THEME.backgroundGradient[0],
    );
  });
});

it('declares a scene delegate that exists, as the iOS 27 SDK requires', () => {
  const [configuration] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = configuration.UISceneDelegateClassName.split('.').at(-1);

  expect(readText(`${APP}/AppDelegate.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});
