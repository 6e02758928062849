const {AxeBuilder} = require('@axe-core/playwright');
const {test, expect} = require('../support/browserTest');
const {tour} = require('../support/tour');

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function faultsOnTour(page, options, faultsHere) {
  const faults = [];
  await tour(page, options, async name => {
    // Long lists follow a screen's first frame. This task waits behind them.
    await page.evaluate(() =>
      window.scheduler.postTask(() => {}, {priority: 'background'}),
    );
    faults.push(...(await faultsHere()).map(fault => `${name}: ${fault}`));
  });
  return faults;
}

/** Controls that are too small, and text that is cut off or outside the window. */
function layoutFaults(page, least) {
  return page.evaluate(size => {
    const shown = selector =>
      [...document.querySelectorAll(selector)].filter(e => e.checkVisibility());
    const small = shown('button, input, [role=switch], [role=radio]').filter(
      e => Math.min(e.offsetWidth, e.offsetHeight) < size,
    );
    const clipped = shown('[dir=auto]:not(input)').filter(e => {
      const {left, right} = e.getBoundingClientRect();
      const isCut =
        e.scrollWidth > e.clientWidth + 1 ||
        e.scrollHeight > e.clientHeight + 8;
      return isCut || left < 0 || right > window.innerWidth;
    });
    const broken = shown('[dir=auto]')
      .flatMap(e => [...e.childNodes])
      .flatMap(node =>
        [...(node.data ?? '').matchAll(/\p{L}+/gu)].filter(
          ({0: word, index}) => {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            // At 200% the longest German words are wider than the phone.
            return word.length < 15 && range.getClientRects().length > 1;
          },
        ),
      );
    return [
      ...broken.map(([word]) => `${word} is broken across lines`),
      ...small.map(e => `${e.ariaLabel} is too small`),
      ...clipped.map(e => `${e.textContent} is cut off`),
    ];
  }, least);
}

// React and React Native give their warnings only in development.
test('npm run dev shows every screen with no warning, and targets of 48 points', async ({
  page,
}) => {
  const address = `${process.env.DEV_URL}?`;
  expect(
    await faultsOnTour(page, {address}, () => layoutFaults(page, 48)),
  ).toEqual([]);
});

test.describe('with less motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  for (const theme of ['light', 'dark', 'ocean', 'sepia']) {
    test(`axe finds no WCAG A or AA violation in the ${theme} theme`, async ({
      page,
    }) => {
      async function violations() {
        const found = await new AxeBuilder({page})
          .setLegacyMode()
          .withTags(WCAG)
          .analyze();
        return found.violations.map(
          ({id, nodes}) => `${id} at ${nodes[0].html}`,
        );
      }
      expect(await faultsOnTour(page, {theme}, violations)).toEqual([]);
    });
  }

  test.describe('on the smallest phone', () => {
    test.use({viewport: {width: 320, height: 568}, locale: 'de-DE'});

    test('German at 200% is never cut off, and targets are 44 points', async ({
      page,
    }) => {
      const options = {address: '/?text=2', language: 'de'};
      expect(
        await faultsOnTour(page, options, () => layoutFaults(page, 44)),
      ).toEqual([]);
    });
  });
});
