module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Outlining moves a worklet's inner callbacks out of it, where the UI thread cannot call them.
    ['babel-plugin-react-compiler', { environment: { enableFunctionOutlining: false } }],
    'react-native-worklets/plugin',
  ],
};
