const { availableParallelism } = require('node:os');

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/setup.cjs'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  // Only these packages ship untranspiled code or ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|@react-navigation|@lucide|@orpc|@shopify|uqr|rou3))',
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 180_000,
};
