const {test, expect} = require('../support/browserTest');

for (const [width, height, text] of [
  [320, 568, 1],
  [320, 568, 2],
  [768, 1024, 2],
  [1366, 1024, 2],
]) {
  test(`${width} × ${height}, text × ${text}: with every hint open, all is in view and no key has moved`, async ({
    page,
    learner,
  }) => {
    await page.setViewportSize({width, height});
    await page.goto(`/?text=${text}`);
    await learner.open(9, 'Practise', 'Level', 'Stretch');
    const parts = await page.getByTestId(/^(prompt|answer|key-.*)$/).all();
    const places = () =>
      Promise.all(parts.slice(2).map(key => key.boundingBox()));
    const before = await places();
    expect(before).toHaveLength(14);

    while (await learner.control('Hint').isEnabled()) {
      await learner.tap('Hint');
    }
    await expect(
      page.getByTestId('hint-step').last().getByRole('math'),
    ).toBeInViewport();
    await learner.type('12345678\n');
    await expect(page.getByText('Try again')).toBeInViewport();
    for (const part of parts) {
      await expect(part).toBeInViewport({ratio: 1});
    }
    expect(await places()).toEqual(before);
  });
}
