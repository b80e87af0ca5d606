import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP_VERSION } from '../src/constants/appVersion';
import { DARK_COLORS, LIGHT_COLORS } from '../src/constants/colors';
import { FONTS } from '../src/constants/typography';

const xcodeProject = readFileSync(
  'ios/Lovage.xcodeproj/project.pbxproj',
  'utf8',
);

function runIosReleasePhase(envFileContent) {
  const directory = mkdtempSync(path.join(tmpdir(), 'lovage-'));
  const envFilePath = path.join(directory, '.env');
  if (envFileContent !== null) {
    writeFileSync(envFilePath, envFileContent);
  }
  const { status } = spawnSync('sh', ['ios/configure-networking.sh'], {
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: 'Release',
      SRCROOT: 'ios',
      ENVFILE: envFilePath,
    },
  });
  rmSync(directory, { recursive: true });
  return status;
}

it.each([
  ['API_URL=https://api.lovage.example\n', 0],
  ['API_URL="https://api.lovage.example"', 0],
  ['API_URL=http://api.lovage.example', 1],
  ['API_URL=https://api.lovage.example\nAPI_URL=http://api.lovage.example', 1],
  ['API_URL=https://', 1],
  ['DEV_API_URL=https://api.lovage.example', 1],
  [null, 1],
])(
  'ends an iOS release build with .env %j in status %i',
  (envFileContent, expectedStatus) => {
    expect(runIosReleasePhase(envFileContent)).toBe(expectedStatus);
  },
);

it('gives both iOS configurations the package version', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    APP_VERSION,
    APP_VERSION,
  ]);
});

it.each(Object.values(FONTS))('links the font %s on iOS', fontFamily => {
  expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources */,`);
  expect(readFileSync('ios/Lovage/Info.plist', 'utf8')).toContain(
    `<string>${fontFamily}.ttf</string>`,
  );
});

it.each([
  ['light', 0, LIGHT_COLORS],
  ['dark', 1, DARK_COLORS],
])(
  'launches iOS on the %s background',
  (_themeName, iosIndex, { background }) => {
    const { colors } = JSON.parse(
      readFileSync(
        'ios/Lovage/Images.xcassets/Background.colorset/Contents.json',
        'utf8',
      ),
    );
    const { red, green, blue } = colors[iosIndex].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(background);
  },
);

it.each([
  ['light', 'values', LIGHT_COLORS],
  ['dark', 'values-night', DARK_COLORS],
])(
  'launches Android on the %s background',
  (_themeName, androidDirectory, { background }) => {
    expect(
      readFileSync(
        `android/app/src/main/res/${androidDirectory}/colors.xml`,
        'utf8',
      ),
    ).toContain(`"background">${background}<`);
  },
);
