import { Readable } from 'node:stream'
import type {
    FileContent,
    Route,
    StreamedFile,
} from '@staff/core/contract/route'
import type { FastifyReply } from 'fastify'
import { z } from 'zod'
import { inSteps } from './steps'

export const toJson = (route: Route, result: unknown): string =>
    JSON.stringify(route.reply.parse(result))

/** A large store's month runs to megabytes, so a list is written an item at a time. */
export async function toJsonInSteps(
    route: Route,
    result: unknown,
): Promise<string> {
    const { reply } = route
    if (!(reply instanceof z.ZodArray)) return toJson(route, result)
    const items = await inSteps(result as unknown[], 1, ([item]) => [
        JSON.stringify(z.parse(reply.element, item)),
    ])
    return `[${items.join()}]`
}

export function sendFile(
    reply: FastifyReply,
    file: FileContent | StreamedFile,
): FastifyReply {
    const encoded = encodeURIComponent(file.name).replace(/['()*]/g, '_')
    void reply
        .type(file.type)
        .header(
            'content-disposition',
            `attachment; filename*=UTF-8''${encoded}`,
        )
    return 'bytes' in file
        ? reply.send(file.bytes)
        : reply
              .header('content-length', file.size)
              .send(Readable.from(file.chunks, { objectMode: false }))
}
