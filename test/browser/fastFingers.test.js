const {seededRandom} = require('../../src/utils/random');
const {solve} = require('../support/arithmetic');
const {test, expect} = require('../support/browserTest');

async function tapEvery(page, ms, points) {
  for (const {x, y} of points) {
    await Promise.all([page.touchscreen.tap(x, y), page.waitForTimeout(ms)]);
  }
}

test.describe('in a test', () => {
  test.beforeEach(async ({page, learner}) => {
    await page.goto('/');
    await learner.open(1, 'Test');
    await learner.answer(2);
  });

  test('Submit twice, 80 ms apart, gives one answer and presses nothing on Result', async ({
    page,
    learner,
  }) => {
    async function submitTwice() {
      await learner.type(solve(await learner.prompt()));
      await tapEvery(page, 80, await learner.pointsOf('\n\n'));
    }
    await submitTwice();
    await expect(page.getByText('4/10')).toBeVisible();
    await learner.answer(6);
    await submitTwice();
    await expect(page.getByTestId('tap-guard')).toHaveCount(0);
    await expect(page.getByTestId('score')).toHaveText('10/10');

    await learner.reload();
    expect((await learner.stored('attempts')).recent).toHaveLength(10);
    expect(await learner.stored('runs')).toMatchObject([{status: 'completed'}]);
  });

  test('1, 1, 1, 1 at 60 ms gaps straight after Submit shows all four', async ({
    page,
    learner,
  }) => {
    await tapEvery(page, 60, await learner.pointsOf('5\n1111'));
    await expect(page.getByTestId('answer')).toHaveText('1111');
  });

  test('5 pressed before 8 is lifted gives 85', async ({page, learner}) => {
    const [eight, five] = (await learner.pointsOf('85')).map((point, id) => ({
      ...point,
      id,
    }));
    const chromium = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      chromium.send('Input.dispatchTouchEvent', {type, touchPoints});
    await touch('touchStart', eight);
    await touch('touchStart', eight, five);
    await touch('touchEnd', eight);
    await touch('touchEnd');
    await learner.type('0');
    await expect(page.getByTestId('answer')).toHaveText('850');
  });

  test('a reload in mid-test leaves accuracy unchanged', async ({
    page,
    learner,
  }) => {
    await learner.answer(8, 7);
    await learner.tap('Retry');
    await learner.answer(3, 0);
    await learner.reload();
    await learner.open(1);
    await expect(page.getByLabel('Accuracy: 90%')).toBeVisible();
  });
});

test('a hardware keyboard and a mouse work too', async ({page, learner}) => {
  const entry = page.getByTestId('answer');
  await page.goto('/');
  await learner.open(10, 'Practise');
  await learner.control('Hint').click();
  await page.keyboard.type('-23r79');
  await page.keyboard.press('Backspace');
  await expect(entry).toHaveText('23 r 7');
  await page.keyboard.type(`\n${solve(await learner.prompt())}\n`);
  await expect(page.getByText('Correct!')).toBeVisible();

  await learner.tap('Go back', 'Go back');
  await learner.open(15, 'Practise');
  await page.getByTestId('key-1').click();
  await page.keyboard.press('Tab');
  await page.keyboard.type('\n -');
  await expect(entry).toHaveText('−122');
});

test('2,000 random taps end with no error', async ({page}) => {
  const random = seededRandom(6);
  const headings = new Set();
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.goto('/?learner=weeks');
  await page.getByTestId('streak').waitFor();
  const chromium = await page.context().newCDPSession(page);

  // One aimed tap in every burst keeps it moving; the rest fall anywhere, at once.
  for (let burst = 0; burst < 500; burst++) {
    const {aim, heading} = await page.evaluate(choice => {
      const shown = selector =>
        [...document.querySelectorAll(selector)].filter(e =>
          e.checkVisibility(),
        );
      const inDialogue = shown('[aria-modal] button');
      const buttons = inDialogue.length > 0 ? inDialogue : shown('button');
      const button = buttons[choice % 5 === 0 ? 0 : choice % buttons.length];
      button.scrollIntoView({block: 'nearest'});
      const {x, y} = button.getBoundingClientRect();
      return {
        aim: {x: x + 20, y: y + 20},
        heading: shown('h1')[0]?.textContent,
      };
    }, random.seed());
    headings.add(heading);
    const anywhere = () => ({x: random.int(0, 389), y: random.int(0, 843)});
    await Promise.all(
      [aim, random.pick([aim, anywhere()]), anywhere(), anywhere()].flatMap(
        point => [
          chromium.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints: [point],
          }),
          chromium.send('Input.dispatchTouchEvent', {
            type: 'touchEnd',
            touchPoints: [],
          }),
        ],
      ),
    );
  }
  expect(headings.size).toBeGreaterThan(10);
});
