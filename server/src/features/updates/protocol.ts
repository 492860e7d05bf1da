// https://docs.expo.dev/technical-specs/expo-updates-1/
import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'
import { text } from '@staff/core/contract/fields'
import type { FastifyInstance, FastifyReply } from 'fastify'
import { z } from 'zod'
import { perMinute } from '../../http/rateLimit'
import { notFound, Refusal } from '../../http/refusal'
import type { Services } from '../../http/services'

export const ASSETS_PATH = '/updates/assets'
export const NO_UPDATE = JSON.stringify({ type: 'noUpdateAvailable' })

// JSON holds no raw line break, so no part can contain a boundary line.
const BOUNDARY = 'part-time-staff'

const Platform = z.enum(['android', 'ios'])
export const platforms = Platform.options

const Headers = z.object({
    'expo-protocol-version': z.literal('1'),
    'expo-platform': Platform,
    'expo-runtime-version': text(200),
    'expo-current-update-id': z.string().toLowerCase().optional(),
})

function readHeaders(headers: unknown): z.infer<typeof Headers> {
    const { data, error } = Headers.safeParse(headers)
    if (data) return data
    const name = String(error.issues[0]?.path[0])
    throw new Refusal(
        name === 'expo-protocol-version' ? 406 : 400,
        'malformedRequest',
        { cause: name },
    )
}

const sendPart = (
    reply: FastifyReply,
    name: 'manifest' | 'directive',
    json: string,
    signature: string,
): FastifyReply =>
    reply
        .type(`multipart/mixed; boundary=${BOUNDARY}`)
        .send(
            Buffer.from(
                [
                    `--${BOUNDARY}`,
                    `content-disposition: form-data; name="${name}"`,
                    'content-type: application/json; charset=utf-8',
                    `expo-signature: sig="${signature}", keyid="main", alg="rsa-v1_5-sha256"`,
                    '',
                    json,
                    `--${BOUNDARY}--`,
                    '',
                ].join('\r\n'),
            ),
        )

export function registerUpdates(
    pages: FastifyInstance,
    { database, settings }: Services,
): void {
    pages.get(
        '/updates/manifest',
        perMinute(120, settings),
        async (request, reply) => {
            const headers = readHeaders(request.headers)
            const update = await database.read
                .selectFrom('appUpdates')
                .selectAll()
                .where('platform', '=', headers['expo-platform'])
                .where('runtimeVersion', '=', headers['expo-runtime-version'])
                .orderBy('id', 'desc')
                .limit(1)
                .executeTakeFirst()
            void reply.headers({
                'expo-protocol-version': '1',
                'expo-sfv-version': '0',
                'cache-control': 'private, max-age=0',
            })
            // With nothing published there is no signed directive, and an empty reply needs none.
            if (!update) return reply.status(204).send()
            return update.id === headers['expo-current-update-id']
                ? sendPart(
                      reply,
                      'directive',
                      NO_UPDATE,
                      update.directiveSignature,
                  )
                : sendPart(
                      reply,
                      'manifest',
                      update.manifest,
                      update.manifestSignature,
                  )
        },
    )

    pages.get<{ Params: { hash: string } }>(
        `${ASSETS_PATH}/:hash(^[\\w-]{43}$)`,
        perMinute(600, settings),
        async (request, reply) => {
            const asset = await database.read
                .selectFrom('updateAssets')
                .select(['contentType', 'gzipped'])
                .where('hash', '=', request.params.hash)
                .limit(1)
                .executeTakeFirst()
            if (!asset) throw notFound()
            void reply.type(asset.contentType).headers({
                'cache-control': 'public, max-age=31536000, immutable',
                vary: 'accept-encoding',
            })
            return request.headers['accept-encoding']?.includes('gzip')
                ? reply.header('content-encoding', 'gzip').send(asset.gzipped)
                : reply.send(await promisify(gunzip)(asset.gzipped))
        },
    )
}
