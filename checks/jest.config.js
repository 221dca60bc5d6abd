const { projects, testTimeout } = require('../jest.config');

/** Checks that need the shared charts or system programs (ffmpeg, fluidsynth, xmllint). */
module.exports = {
  ...projects[0],
  displayName: 'checks',
  rootDir: '..',
  roots: ['<rootDir>/checks'],
  testRegex: '\\.test\\.ts$',
  testTimeout: testTimeout * 3,
};
