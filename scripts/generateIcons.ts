import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { ARTWORK } from './iconArtwork';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Lovage/Images.xcassets';

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
/** Resource type, resource name, size in dp and artwork. */
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, ARTWORK.roundIcon],
  ['mipmap', 'ic_launcher_background', 108, ARTWORK.adaptiveBackground],
  ['mipmap', 'ic_launcher_foreground', 108, ARTWORK.adaptiveForeground],
  ['mipmap', 'ic_launcher_monochrome', 108, ARTWORK.adaptiveMonochrome],
  ['drawable', 'ic_notification', 24, ARTWORK.notificationIcon],
  ['drawable', 'launch_logo', 288, ARTWORK.paddedLogo],
] as const;
const PLAY_STORE_ICON_SIZE = 512;

const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(size =>
    [2, 3].map(scale => ({ idiom: 'iphone', size, scale })),
  ),
  { idiom: 'ios-marketing', size: 1024, scale: 1 },
];
const IOS_LAUNCH_LOGO_SIZE = 144;

function renderSvg(svg: string, pixelSize: number): Sharp {
  return sharp(Buffer.from(svg)).resize(pixelSize, pixelSize);
}

async function writePng(image: Sharp, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeAssetContents(
  directory: string,
  images: object[],
): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const [type, name, size, svg] of ANDROID_IMAGES) {
      await writePng(
        renderSvg(svg, size * scale),
        `${ANDROID_DIRECTORY}/res/${type}-${density}/${name}.png`,
      );
    }
  }
  await writePng(
    renderSvg(ARTWORK.appIcon, PLAY_STORE_ICON_SIZE),
    `${ANDROID_DIRECTORY}/ic_launcher-playstore.png`,
  );
}

async function writeIosIcons(): Promise<void> {
  const directory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  const images = IOS_ICONS.map(async ({ idiom, size, scale }) => {
    const filename = `icon-${size}@${scale}x.png`;
    // The App Store rejects an icon with an alpha channel.
    await writePng(
      renderSvg(ARTWORK.appIcon, size * scale).removeAlpha(),
      `${directory}/${filename}`,
    );
    return { filename, idiom, scale: `${scale}x`, size: `${size}x${size}` };
  });
  await writeAssetContents(directory, await Promise.all(images));
}

async function writeIosLaunchLogo(): Promise<void> {
  const directory = `${IOS_DIRECTORY}/LaunchLogo.imageset`;
  const images = [2, 3].map(async scale => {
    const filename = `logo@${scale}x.png`;
    await writePng(
      renderSvg(ARTWORK.logo, IOS_LAUNCH_LOGO_SIZE * scale),
      `${directory}/${filename}`,
    );
    return { filename, idiom: 'universal', scale: `${scale}x` };
  });
  await writeAssetContents(directory, await Promise.all(images));
}

void Promise.all([writeAndroidImages(), writeIosIcons(), writeIosLaunchLogo()]);
