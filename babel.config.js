// Jest's transform for the app. Metro needs no Babel settings.
module.exports = {
    // As `inlineRequires` and `experiments.reactCompiler` do in the real app.
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
    plugins: [
        'babel-plugin-react-compiler',
        '@babel/plugin-transform-dynamic-import',
    ],
}
