// npm run -s scenario -- FILE
import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { openDatabase } from '../storage/open'
import { readScenarios } from './format'
import { replay } from './replay'

const messageOf = (error: unknown): string =>
    error instanceof Error ? error.message : String(error)

async function main(file: string | undefined): Promise<void> {
    if (!file) throw new Error('Usage: npm run -s scenario -- FILE')
    // npm runs scripts in the project's root, wherever it was called.
    const path = resolve(process.env.INIT_CWD ?? '.', file)
    const results = []
    for (const scenario of readScenarios(await readFile(path, 'utf8'))) {
        const database = await openDatabase('memory')
        results.push(
            await replay(scenario, database).catch((error: unknown) => {
                throw new Error(`"${scenario.name}": ${messageOf(error)}`)
            }),
        )
    }
    console.log(JSON.stringify(results))
}

main(process.argv[2]).catch((error: unknown) => {
    console.error(messageOf(error))
    process.exitCode = 1
})
