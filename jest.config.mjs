const presets = [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'];

export default {
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/core', '<rootDir>/cli', '<rootDir>/app/src/data'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets }] },
    },
  ],
};
