const presets = [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'];

export default {
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/core', '<rootDir>/cli'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets }] },
    },
  ],
};
