import { expect, test } from '@jest/globals'
import { readSettings } from './settings'

const real = { local: false, host: '127.0.0.1' }
const NAVER = {
    PUBLIC_URL: 'https://staff.example/',
    NAVER_CLIENT_ID: 'sample-id',
    NAVER_CLIENT_SECRET: ' sample-value ',
}

test('reads the parts that are set, and leaves blank ones off', () => {
    const env = { ...NAVER, KAKAO_APP_ID: '', TRUST_PROXY: '127.0.0.1, ::1' }
    expect(readSettings(real, env)).toEqual({
        ...real,
        publicUrl: 'https://staff.example',
        trustProxy: ['127.0.0.1', '::1'],
        naver: {
            clientId: 'sample-id',
            clientSecret: 'sample-value',
            authUrl: 'https://nid.naver.com',
            apiUrl: 'https://openapi.naver.com',
        },
    })
})

test.each([
    [{ PUBLIC_URL: 'staff.example' }, /PUBLIC_URL must be an https address/],
    [{ PUBLIC_URL: 'https://staff.example/app' }, /PUBLIC_URL .* no path/],
    [{ PUBLIC_URL: 'ws://staff.example' }, /PUBLIC_URL must be an https/],
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must be addresses/],
    [{ KAKAO_APP_ID: 'abc' }, /KAKAO_APP_ID must look like 123456/],
    [
        { KAKAO_APP_ID: '1' },
        /PUBLIC_URL is needed.*\n.*KAKAO_REST_API_KEY is needed, because KAKAO_APP_ID is set/,
    ],
    [{ APPLE_TEAM_ID: 'ABCDE12345' }, /APP_ID is needed/],
    [{ ANDROID_CERT_SHA256: 'AB:CD' }, /ANDROID_CERT_SHA256 must look like/],
])('refuses %p, and names the variable', (env, message) => {
    expect(() => readSettings(real, env)).toThrow(message)
})

test('an error does not show a key', () => {
    expect(() => readSettings(real, { KAKAO_ADMIN_KEY: 'two words' })).toThrow(
        new Error(
            'The settings cannot be used:\n- KAKAO_ADMIN_KEY must be a key with no spaces.',
        ),
    )
})

test.each(Object.entries(NAVER))(
    'local mode refuses to start beside %s',
    (name, value) => {
        expect(() =>
            readSettings({ ...real, local: true }, { [name]: value }),
        ).toThrow(`cannot be used with ${name}`)
    },
)
