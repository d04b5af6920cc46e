// Renders the app icons and launch logos of both platforms from assets/logo.svg.
// Requires rsvg-convert (librsvg) on PATH.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ASSETS = 'ios/Dryline/Images.xcassets';
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
const LAUNCH_LOGO_SIZE_DP = 96;

// The App Store rejects icons with an alpha channel. rsvg-convert omits it for an opaque image.
const squareLogo = readFileSync('assets/logo.svg', 'utf8');

const roundedLogo = `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <clipPath id="corners"><rect width="48" height="48" rx="11"/></clipPath>
    <g clip-path="url(#corners)">${squareLogo}</g>
  </svg>`;

// The margin keeps the road and the sun inside the 66 dp circle that no launcher masks.
const adaptiveForeground = `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-18 -18 84 84">
    <style>#tile { display: none }</style>
    ${squareLogo}
  </svg>`;

function renderPng(svg, sizePx, outputPath) {
  mkdirSync(dirname(outputPath), {recursive: true});
  execFileSync('rsvg-convert', [`--width=${sizePx}`, `--height=${sizePx}`, '-o', outputPath], {
    input: svg,
  });
}

function listIosImages(imageSet) {
  const {images} = JSON.parse(readFileSync(`${IOS_ASSETS}/${imageSet}/Contents.json`, 'utf8'));
  return images.map(({filename, scale, size}) => ({
    path: `${IOS_ASSETS}/${imageSet}/${filename}`,
    scale: parseFloat(scale),
    size,
  }));
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  renderPng(roundedLogo, LEGACY_ICON_SIZE_DP * scale, `${mipmaps}/ic_launcher.png`);
  renderPng(
    adaptiveForeground,
    ADAPTIVE_ICON_SIZE_DP * scale,
    `${mipmaps}/ic_launcher_foreground.png`,
  );
  renderPng(roundedLogo, LAUNCH_LOGO_SIZE_DP * scale, `${drawables}/launch_logo.png`);
}
for (const {path, scale, size} of listIosImages('AppIcon.appiconset')) {
  renderPng(squareLogo, parseFloat(size) * scale, path);
}
for (const {path, scale} of listIosImages('LaunchLogo.imageset')) {
  renderPng(roundedLogo, LAUNCH_LOGO_SIZE_DP * scale, path);
}
