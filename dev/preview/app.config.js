const { version } = require('../../package.json');

module.exports = {
  name: 'Cornerpost',
  slug: 'preview',
  version,
  platforms: ['web'],
  web: { output: 'single' },
};
