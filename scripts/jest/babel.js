// One Babel transform for both phones, whose cache they share. Outside a release build, its output is the same for each.
const babel = require('babel-jest').default.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform: 'android' },
})

module.exports = {
    ...babel,
    getCacheKey: (source, file, options) =>
        babel.getCacheKey(source, file, { ...options, configString: '' }),
}
