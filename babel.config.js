module.exports = {
  // The preset adds the worklets plugin that Reanimated needs.
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
}
