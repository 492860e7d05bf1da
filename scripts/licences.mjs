// Prints the list behind the Licences screen. After changing the app's packages:
//   node scripts/licences.mjs > mobile/src/screens/settings/licences.json
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { root } from './run.mjs'

const { packages } = JSON.parse(readFileSync(join(root, 'package-lock.json')))

const licences = Object.keys(packages.mobile.dependencies).flatMap((name) => {
    const { link, version, license } =
        packages[`mobile/node_modules/${name}`] ??
        packages[`node_modules/${name}`]
    if (link) return []
    if (!license) throw new Error(`${name} declares no licence`)
    return [[`${name} ${version}`, license]]
})

console.log(JSON.stringify(Object.fromEntries(licences), null, 4))
