import type { Command } from 'commander'
import { openDatabase } from '../storage/open'
import { readSettings } from '../settings'
import { listen, webFolder } from './listen'
import { databaseLocation, dataOption, portOption } from './options'

interface ServeOptions {
    readonly local: boolean
    readonly host: string
    readonly port: number
    readonly data: string
}

export function addServeCommand(program: Command): void {
    program
        .command('serve')
        .description('serve the API and the web app')
        .option(
            '--local',
            'turn on the stand-in sign-in, for trying the app',
            false,
        )
        .option('--host <address>', 'the address to listen on', '127.0.0.1')
        .addOption(portOption())
        .addOption(dataOption())
        .action(async ({ local, host, port, data }: ServeOptions) => {
            const settings = readSettings(
                { local, host, webFolder },
                process.env,
            )
            if (!local && !settings.kakao && !settings.naver) {
                console.error(
                    'Nobody can sign in yet. Set the Kakao or Naver keys (docs/deploy.md), or try the app with --local.',
                )
            }
            const database = await openDatabase(databaseLocation(data))
            await listen(database, settings, port)
        })
}
