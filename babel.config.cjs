module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Paper's index otherwise loads all of its components at launch.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
