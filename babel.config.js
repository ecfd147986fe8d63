// The jest-expo presets read this file to strip Flow syntax from React Native's source.
module.exports = { presets: ['babel-preset-expo'] };
