/**
 * Runs a test file in `baseEnvironment` with the process in `timeZone`. A test cannot do this
 * itself, because Jest gives it a copy of `process.env`.
 */
module.exports = function TimeZoneEnvironment(config, context) {
  const { baseEnvironment, timeZone } = config.projectConfig.testEnvironmentOptions;
  process.env.TZ = timeZone;
  const environmentModule = require(baseEnvironment);
  const Environment = environmentModule.TestEnvironment ?? environmentModule;
  return new Environment(config, context);
};
