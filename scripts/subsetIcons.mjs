import * as fs from 'node:fs'
import { join } from 'node:path'
import subsetFont from 'subset-font'
import { root } from './run.mjs'

const ICONS = join(
    root,
    'node_modules/@react-native-vector-icons/material-design-icons',
)

/** Every quoted word in some folders' source, since any of them may name an icon. */
function quotedWordsIn(folders) {
    const sources = folders.flatMap((folder) =>
        fs
            .readdirSync(join(root, folder), { recursive: true })
            .filter((name) => /\.tsx?$/.test(name))
            .map((name) => fs.readFileSync(join(root, folder, name), 'utf8')),
    )
    return new Set(sources.join('\n').match(/(?<=['"])[a-z\d-]+(?=['"])/g))
}

/** Writes the icon font and its list of names, cut down from 7,000 icons to those that the app and Paper use. */
export async function subsetIcons(folder) {
    const words = quotedWordsIn([
        'mobile/src',
        'node_modules/react-native-paper/src',
    ])
    const glyphs = Object.entries(
        JSON.parse(
            fs.readFileSync(join(ICONS, 'glyphmaps/MaterialDesignIcons.json')),
        ),
    ).filter(([name]) => words.has(name))
    const font = await subsetFont(
        fs.readFileSync(join(ICONS, 'fonts/MaterialDesignIcons.ttf')),
        String.fromCodePoint(...glyphs.map(([, code]) => code)),
        { targetFormat: 'sfnt' },
    )
    fs.mkdirSync(folder, { recursive: true })
    fs.writeFileSync(join(folder, 'MaterialDesignIcons.ttf'), font)
    fs.writeFileSync(
        join(folder, 'MaterialDesignIcons.json'),
        JSON.stringify(Object.fromEntries(glyphs)),
    )
}
