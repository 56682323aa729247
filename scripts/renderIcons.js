// Renders branding/lamp.svg into both native projects.
// Needs rsvg-convert (librsvg) and convert (ImageMagick) on PATH.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Polelux/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const NAVY = '#16264A';

const lampSvg = fs.readFileSync(
  path.join(ROOT_DIRECTORY, 'branding/lamp.svg'),
  'utf8',
);

// The central 72 units of the canvas, which is what a launcher shows.
const createTileSvg = ({cornerRadius}) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
    <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${NAVY}"/>
    <svg width="108" height="108">${lampSvg}</svg>
  </svg>`;

const writePng = (relativePath, svg, sizePx, convertOptions = []) => {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  const png = execFileSync('rsvg-convert', ['--width', `${sizePx}`], {
    input: svg,
  });
  execFileSync('convert', ['png:-', ...convertOptions, '-strip', outputPath], {
    input: png,
  });
};

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  writePng(
    `${mipmapDirectory}/ic_launcher.png`,
    createTileSvg({cornerRadius: 16}),
    48 * scale,
  );
  writePng(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    lampSvg,
    108 * scale,
  );
  writePng(
    `${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`,
    lampSvg,
    288 * scale,
  );
}

// The App Store rejects an icon with an alpha channel.
writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  createTileSvg({cornerRadius: 0}),
  1024,
  ['-alpha', 'off'],
);
for (const scale of [2, 3]) {
  writePng(
    `${IOS_ASSETS}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
    lampSvg,
    288 * scale,
  );
}
