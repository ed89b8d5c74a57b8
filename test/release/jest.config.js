module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  testEnvironment: 'node',
  // An export bundles the whole app, on a cold cache in CI.
  testTimeout: 600_000,
};
