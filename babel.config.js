// Jest's transform for every workspace. Metro needs no Babel settings.
module.exports = { presets: ['babel-preset-expo'] }
