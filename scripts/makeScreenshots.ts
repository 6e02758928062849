import {chromium, type Page} from '@playwright/test';
import sharp from 'sharp';
import {controlNamed, executablePath, PHONE} from './chromium';
import {questionOn} from './questionOn';
import {serveBuild} from './serveBuild';
import {writeFile} from './writeFile';

const SCALE = 1.5;
const GAP = 36;
const WIDTH = PHONE.viewport.width * SCALE;
const HEIGHT = PHONE.viewport.height * SCALE;
const ROUND_CORNERS = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="44"/></svg>`,
);

async function tap(page: Page, ...names: string[]) {
  for (const name of names) {
    await controlNamed(page, name).tap();
  }
}

async function makeASlip(page: Page) {
  await tap(page, 'Multiply by 11', 'Practise', 'Level', 'Standard');
  while (!(await questionOn(page)).awkward) {
    await tap(page, 'Skip');
  }
  const [slip] = (await questionOn(page)).slips;
  await tap(page, ...slip!.entry, 'Check');
}

const SCENES: ((page: Page) => Promise<void>)[] = [
  page => controlNamed(page, 'Stats').waitFor(),
  page => tap(page, 'Multiply by 11', 'Learn', 'Next', 'Next'),
  makeASlip,
  page => tap(page, 'Settings', 'Dark', 'Go back', 'Stats'),
];

async function main() {
  const {url, close} = await serveBuild();
  const browser = await chromium.launch({executablePath});

  async function photograph(scene: (typeof SCENES)[number], index: number) {
    const page = await browser.newPage({...PHONE, deviceScaleFactor: SCALE});
    await page.goto(`${url}?learner=weeks`);
    await scene(page);
    await page.waitForTimeout(1500);
    const input = await sharp(await page.screenshot())
      .composite([{input: ROUND_CORNERS, blend: 'dest-in'}])
      .toBuffer();
    return {input, left: index * (WIDTH + GAP), top: 0};
  }

  const width = SCENES.length * (WIDTH + GAP) - GAP;
  const sheet = sharp({
    create: {width, height: HEIGHT, channels: 4, background: 'transparent'},
  }).composite(await Promise.all(SCENES.map(photograph)));
  writeFile('docs/screens.webp', await sheet.webp({quality: 90}).toBuffer());
  await browser.close();
  await close();
}

main();
