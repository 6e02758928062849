const {solve} = require('./arithmetic');
const {learnerOn} = require('./browserLearner');

/** Walks through every screen and dialogue, and calls `visit` at each. */
async function tour(
  page,
  {address = '/?', theme = 'light', language = 'en'},
  visit,
) {
  const words = require(`../../src/i18n/locales/${language}/app.json`);
  const {techniques} = require(
    `../../src/i18n/locales/${language}/lessons.json`,
  );
  const {tap, open, type, answer, pass, prompt} = learnerOn(page);
  const {goBack, home, cancel, ok} = words.common;
  const {settings, technique, learn, keys, quit, mySum} = words;

  async function stop(name, ...taps) {
    await tap(...taps);
    await visit(name);
  }
  async function beginAs(sample) {
    await page.goto(`${address}&learner=${sample}&reminders=refused`);
    await tap(settings.title, settings.themes[theme], goBack);
  }
  async function runOutOfTime(name) {
    await pass(400_000);
    await page.getByTestId('score').waitFor();
    await visit(name);
  }

  await beginAs('new');
  await stop('first Home');
  await stop('empty Stats', words.stats.title);
  await stop('empty Review', goBack, words.review.title);
  await tap(goBack);
  await open(10);
  await stop('locked Technique');
  await stop('Learn', technique.learn, learn.next, learn.next);
  await stop('Why it works', words.why.title);
  await tap(goBack, goBack, technique.practise, keys.hint, keys.hint);
  await type('99 9\n');
  await stop('Practise');
  await stop('levels', words.levels.title);
  await stop('Guide me', words.levels.standard.name, words.practise.guide);

  await beginAs('weeks');
  await stop('Home');
  await stop('Daily Challenge', words.daily.title);
  await answer(10);
  await stop('passed Result');
  await stop('Home when done', home);
  await open(4);
  await stop('Technique');
  await stop('quit dialogue', technique.test, quit.confirm);
  await tap(quit.stay);
  await type(`${solve(await prompt()).slice(0, -2)}5\n`);
  await runOutOfTime('failed Result');
  await stop(
    'Review',
    words.result.backToTechnique,
    goBack,
    words.review.title,
    keys.hint,
  );
  await stop('Review summary', ...Array(10).fill(keys.skip));
  await stop('Sprints', home, words.sprint.title);
  await stop('Sprint', techniques['digit-sum-check'].name);
  await type(solve(await prompt()));
  await runOutOfTime('Sprint result');
  await stop('My sum refused', home, mySum.title, mySum.solve);
  await page.getByRole('textbox').fill('3x+5=20');
  await stop('My sum', mySum.solve);
  await stop(
    'working',
    techniques['linear-equations'].name,
    learn.next,
    learn.next,
    learn.next,
  );
  await stop('Stats', goBack, goBack, words.stats.title);
  await stop('Settings', goBack, settings.title, settings.reminder);
  await stop('time picker', settings.reminderTime);
  await stop('languages', cancel, settings.language);
  await stop('reset dialogue', cancel, words.reset.button);
  await stop('About', cancel, words.about.title);
  await stop('licence', 'Fredoka');
  await tap(ok);
}

module.exports = {tour};
