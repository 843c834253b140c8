import {once} from 'node:events';
import {STATUS_CODES} from 'node:http';
import {Readable} from 'node:stream';
import isFresh from 'fresh';
import mimeTypes from 'mime-types';
import parseRange from 'range-parser';
import {z} from 'zod';

const CACHE_CONTROL = 'public, max-age=31536000, immutable';

const createHttpError = (statusCode) => Object.assign(new Error(STATUS_CODES[statusCode]), {statusCode});

/** `condition` is the value of If-Match, If-Unmodified-Since or If-Range: "*", entity tags or a date. An absent one is met. */
function isConditionMet(validators, condition = '*') {
    if (condition.includes('"')) {
        return condition.includes(validators.etag);
    }

    return condition === '*' || Date.parse(validators['last-modified']) <= Date.parse(condition);
}

/** Returns undefined, which selects the whole file, unless the request asks for exactly one byte range of the current file. */
function selectRange(headers, validators, sizeBytes) {
    if (!headers.range?.startsWith('bytes=') || !isConditionMet(validators, headers['if-range'])) {
        return undefined;
    }

    const ranges = parseRange(sizeBytes, headers.range, {combine: true});

    if (!Array.isArray(ranges)) {
        throw createHttpError(416);
    }

    return ranges.length === 1 ? ranges[0] : undefined;
}

export async function registerFileRoutes(app, {mediaStore}) {
    app.get(
        '/files/:name',
        {
            config: {access: 'public'},
            compress: false,
            schema: {
                summary: 'A rendition, thumbnail or screenshot',
                params: z.object({name: z.string().regex(/^[0-9a-f]{32}\.[a-z0-9]+$/)}),
            },
        },
        async ({headers, method, params}, reply) => {
            const key = `public/${params.name}`;
            const metadata = await mediaStore.readMetadata(key);

            if (!metadata) {
                return reply.callNotFound();
            }

            const {sizeBytes, modifiedAt} = metadata;
            const validators = {
                // A key's content never changes, so the tag is the same in every store and after a restore.
                etag: `"${params.name}-${sizeBytes.toString(16)}"`,
                'last-modified': modifiedAt.toUTCString(),
            };
            const fileHeaders = {...validators, 'accept-ranges': 'bytes', 'cache-control': CACHE_CONTROL};

            if (!isConditionMet(validators, headers['if-match'] ?? headers['if-unmodified-since'])) {
                throw createHttpError(412);
            }

            if (isFresh(headers, validators)) {
                return reply.code(304).headers(fileHeaders).send();
            }

            const range = selectRange(headers, validators, sizeBytes);
            const content = method === 'HEAD' ? Readable.from([]) : mediaStore.readStream(key, range);

            // A failure of the store must precede the file's headers, with which a cache would keep the error response for a year.
            await once(content, 'readable');

            if (range) {
                reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
            }

            return reply
                .headers({...fileHeaders, 'content-length': range ? range.end - range.start + 1 : sizeBytes})
                .type(mimeTypes.lookup(key))
                .send(content);
        },
    );
}
