import './scripts/lighterJit.cjs'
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

/** A folder may import only those before it. */
const layers = {
    'core/src': 'utils time i18n contract stores staff schedule attendance pay',
    'server/src':
        'db http queries features storage api harness demo scenario cli',
    'server/src/features':
        'inbox changes signIn stores documents terms schedule requests staff attendance clock displays sales announcements payroll home account invitations updates',
    'mobile/src':
        'utils services state i18n api push context components screens app',
    'mobile/src/screens':
        'shifts stub documents terms requests schedule attendance clock qr staff store sales announcements payroll home inbox profile settings signIn update shell',
}

const upwardImports = (root, above) => ({
    regex: `^(\\.\\./|@/${root.endsWith('screens') ? 'screens/' : ''})+(${above.join('|')})/`,
    message: `Imports run one way. See the layers of ${root} in eslint.config.mjs.`,
})

const memoisers = {
    name: 'react',
    importNames: ['memo', 'useCallback', 'useMemo'],
    message: 'React Compiler memoises.',
}

/** What no source file of a workspace may import. */
const foreign = {
    core: [{ group: ['@staff/*', 'node:*', 'react', 'react-*'] }],
    server: [{ group: ['@staff/mobile'] }],
    // The pay calculation would bring the tax table into the phone's bundle.
    mobile: [
        {
            group: [
                '@staff/server',
                '@staff/core/pay/draft',
                '@staff/core/pay/estimate',
                '@staff/core/pay/deductions/*',
            ],
        },
    ],
}

/** One block for each folder, since a later block's rule replaces an earlier one's. */
function importRules(root, inherited = foreign[root.split('/')[0]]) {
    const folders = layers[root].split(' ')
    const block = (files, patterns) => ({
        files: [files],
        ignores: ['**/src/test/**', ...tests],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns, paths: [memoisers] },
            ],
        },
    })
    return [
        // A folder that is not listed may import none that is.
        block(`${root}/*/**`, [...inherited, upwardImports(root, folders)]),
        ...folders.flatMap((folder, index) => {
            const path = `${root}/${folder}`
            const above = folders.slice(index + 1)
            const patterns =
                above.length > 0
                    ? [...inherited, upwardImports(root, above)]
                    : inherited
            return path in layers
                ? importRules(path, patterns)
                : block(`${path}/**`, patterns)
        }),
    ]
}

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
    ['core/src', 'server/src', 'mobile/src'].flatMap((root) =>
        importRules(root),
    ),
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
        // Naver's notice of a disconnection prescribes MD5 and CBC.
        files: [
            'server/src/features/signIn/disconnections.ts',
            'server/src/test/mockProviders.ts',
        ],
        rules: {
            'sonarjs/hashing': 'off',
            'sonarjs/encryption-secure-mode': 'off',
        },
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
