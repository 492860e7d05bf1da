import eslint from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const tests = ['**/*.test.{ts,tsx}']

const forbidImports = (patterns, paths = []) => ({
    'no-restricted-imports': ['error', { patterns, paths }],
})

export default defineConfig(
    { ignores: ['dist', 'data', 'coverage', 'mobile/{.expo,android,ios}'] },
    { linterOptions: { noInlineConfig: true } },
    eslint.configs.recommended,
    sonarjs.configs.recommended,
    {
        files: ['**/*.{ts,tsx}'],
        extends: [tseslint.configs.strictTypeChecked],
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true },
            ],
            // typescript-eslint's no-deprecated reports the same, faster.
            'sonarjs/deprecation': 'off',
            // Day, Month and Instant say what a string or number holds.
            'sonarjs/redundant-type-aliases': 'off',
        },
    },
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['core/**'],
        ignores: tests,
        rules: forbidImports(['@staff/*', 'node:*', 'react', 'react-*']),
    },
    { files: ['server/**'], rules: forbidImports(['@staff/mobile']) },
    {
        files: ['mobile/src/**'],
        extends: [
            react.configs.flat.recommended,
            react.configs.flat['jsx-runtime'],
            reactHooks.configs.flat.recommended,
        ],
        settings: { react: { version: 'detect' } },
        rules: { 'react/prop-types': 'off' },
    },
    {
        files: ['mobile/src/**'],
        ignores: ['mobile/src/test/**', ...tests],
        rules: forbidImports(
            ['@staff/server'],
            [
                {
                    name: 'react',
                    importNames: ['memo', 'useCallback', 'useMemo'],
                    message: 'React Compiler memoises.',
                },
            ],
        ),
    },
    {
        files: tests,
        extends: [jest.configs['flat/recommended']],
        rules: {
            'jest/expect-expect': [
                'error',
                { assertFunctionNames: ['expect*', '**.expect*', 'fc.assert'] },
            ],
            // jest/expect-expect does this, and knows our expect… helpers.
            'sonarjs/assertions-in-tests': 'off',
        },
    },
    prettier,
)
