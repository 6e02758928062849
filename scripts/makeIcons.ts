import {readFileSync} from 'node:fs';
import sharp, {type Sharp} from 'sharp';
import {ANDROID_RES, writeFile} from './writeFile';

const IOS_ASSETS = 'ios/Headsum/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
/** An adaptive icon's layers are 108 wide, of which a launcher shows 72. */
const [CANVAS, SHOWN] = [108, 72];

const drawing = readFileSync('assets/icon.svg', 'utf8');

/** The middle `view` units of the drawing, restyled by `css`. */
function render(size: number, view: number, css = ''): Sharp {
  const edge = (CANVAS - view) / 2;
  const frame = `width="${size}" height="${size}" viewBox="${edge} ${edge} ${view} ${view}"`;
  return sharp(
    Buffer.from(
      drawing.replace(/viewBox=".*?">/, `${frame}><style>${css}</style>`),
    ),
  );
}

function rounded(size: number, corner: number): Sharp {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * corner}"/></svg>`;
  return render(size, SHOWN).composite([
    {input: Buffer.from(mask), blend: 'dest-in'},
  ]);
}

/** White on transparent, with the sign cut out of the tile. */
async function silhouette(size: number, view: number): Promise<Sharp> {
  const css = '.ground, .sign * {fill: #000} .tile * {fill: #fff}';
  const alpha = await render(size, view, css).extractChannel(0).toBuffer();
  const create = {
    width: size,
    height: size,
    channels: 3,
    background: '#fff',
  } as const;
  return sharp({create}).joinChannel(alpha);
}

async function main() {
  const icons: Record<string, Sharp> = {
    // Xcode makes every other size from this one, which may not have an alpha channel.
    [`${IOS_ASSETS}/AppIcon.appiconset/icon`]: render(
      1024,
      SHOWN,
    ).removeAlpha(),
    [`${IOS_ASSETS}/LaunchIcon.imageset/launch`]: rounded(360, 0.225),
    'dev/public/favicon': rounded(64, 0.225),
  };
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const launcher = `${ANDROID_RES}/mipmap-${density}/ic_launcher`;
    const drawable = `${ANDROID_RES}/drawable-${density}`;
    Object.assign(icons, {
      [launcher]: rounded(48 * scale, 0.225),
      [`${launcher}_round`]: rounded(48 * scale, 0.5),
      [`${launcher}_background`]: render(
        CANVAS * scale,
        CANVAS,
        'g {display: none}',
      ),
      [`${launcher}_foreground`]: render(
        CANVAS * scale,
        CANVAS,
        '.ground {display: none}',
      ),
      [`${launcher}_monochrome`]: await silhouette(CANVAS * scale, CANVAS),
      [`${drawable}/ic_notification`]: await silhouette(24 * scale, 54),
      [`${drawable}/launch_icon`]: rounded(120 * scale, 0.225),
    });
  }
  for (const [path, icon] of Object.entries(icons)) {
    writeFile(`${path}.png`, await icon.png().toBuffer());
  }
}

main();
