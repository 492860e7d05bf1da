// Jest's transform for the app. Metro needs no Babel settings.
module.exports = {
    presets: ['babel-preset-expo'],
    overrides: [
        {
            // As `experiments.reactCompiler` does in the real app.
            test: './mobile/src',
            exclude: [/\.test\./, './mobile/src/test'],
            plugins: [
                'babel-plugin-react-compiler',
                '@babel/plugin-transform-dynamic-import',
            ],
        },
    ],
}
