// Prints the list behind the Licences screen. After changing the app's packages:
//   node scripts/licences.mjs > mobile/src/screens/settings/licences.json
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { root } from './run.mjs'

const read = (...path) => readFileSync(join(root, ...path), 'utf8')
const { packages } = JSON.parse(read('package-lock.json'))

function textIn(folder) {
    const file = readdirSync(join(root, folder)).find((name) =>
        /^licen[sc]e/i.test(name),
    )
    if (file) return read(folder, file).replaceAll('\r', '').trim()
    const { author, license } = JSON.parse(read(folder, 'package.json'))
    // Some of Expo's packages leave out the text that the rest of their repository has.
    return author === '650 Industries, Inc.'
        ? textIn('node_modules/expo')
        : `${license} © ${author}`
}

const licences = Object.keys(packages.mobile.dependencies).flatMap((name) => {
    const folder = [`mobile/node_modules/${name}`, `node_modules/${name}`].find(
        (path) => path in packages,
    )
    const { link, version, license } = packages[folder]
    if (link) return []
    if (!license) throw new Error(`${name} declares no licence`)
    return {
        release: `${name} ${version}`,
        licence: license,
        text: textIn(folder),
    }
})

console.log(JSON.stringify(licences, null, 4))
