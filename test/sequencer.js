const Sequencer = require('@jest/test-sequencer').default;

/**
 * With an empty cache, the first screen test of each platform transforms some 2,000 modules, and
 * screen tests that run beside it repeat that work. So the unit tests run beside it instead.
 */
module.exports = class extends Sequencer {
  async sort(tests) {
    const longestFirst = await super.sort(tests);
    const [unitTests, iosTests, androidTests] = ['unit', 'ios', 'android'].map((projectName) =>
      longestFirst.filter(({ context }) => context.config.displayName.name === projectName),
    );
    const leadingTests = [...iosTests.slice(0, 1), ...androidTests.slice(0, 1), ...unitTests];
    return [...new Set([...leadingTests, ...longestFirst])];
  }
};
