const {test: base, expect} = require('@playwright/test');
const {learnerOn} = require('./browserLearner');

/** Any error or warning in the console, or any request to another host, fails the test. */
const test = base.extend({
  learner: ({page}, provide) => provide(learnerOn(page)),

  async page({page}, provide) {
    const complaints = [];
    page.on('pageerror', error => complaints.push(error.stack));
    page.on(
      'console',
      message =>
        /error|warning/.test(message.type()) && complaints.push(message.text()),
    );
    page.on(
      'request',
      request =>
        /^http(?!:\/\/127)/.test(request.url()) &&
        complaints.push(request.url()),
    );
    await provide(page);
    expect(complaints).toEqual([]);
  },
});

module.exports = {test, expect};
