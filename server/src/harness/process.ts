// Runs the real command as a process of its own, for tests and the benchmark.
import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

export interface ServerProcess {
    readonly origin: string
    readonly child: ChildProcess
    /** All that it has printed. */
    readonly output: () => string
    /** Resolves with its exit code. */
    readonly stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

export async function startProcess(
    command: string,
    args: readonly string[],
    env: Record<string, string> = {},
): Promise<ServerProcess> {
    const child = spawn(process.execPath, [command, ...args], {
        env: { ...process.env, DATABASE_URL: '', ...env },
    })
    const exited = once(child, 'close') as Promise<[number | null]>
    let output = ''
    child.stderr.on('data', (chunk: Buffer) => (output += chunk.toString()))
    const origin = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            output += `${line}\n`
            const address = /running at (\S+)/.exec(line)?.[1]
            if (address) resolve(address)
        })
        void exited.then(() => {
            reject(new Error(`The server did not start: ${output}`))
        })
    })
    return {
        origin,
        child,
        output: () => output,
        stop: async (signal = 'SIGTERM') => {
            child.kill(signal)
            return (await exited)[0]
        },
    }
}
