module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the unused Paper components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
