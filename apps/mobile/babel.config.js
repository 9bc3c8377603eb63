module.exports = {
  presets: ['babel-preset-expo'],
  // Turns imports from Paper's index into imports of the few components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
