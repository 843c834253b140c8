import {listSignTexts, signPreviewRequestSchema, signPreviewSchema} from '@vitrina/contract';
import mime from 'mime-types';
import pLimit from 'p-limit';
import {findUnsupportedCharacters} from '../../platform/fonts/glyphs.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {runWithSignPhoto} from './signPhotos.js';

/** The media routes create, change and delete signs. */
export function registerSignRoutes(app, context, renderer) {
    const rateLimiter = createRateLimiter(context.database, {name: 'signPreviews', limit: 300, windowSec: 60});
    // A picture for a TV then waits for at most one preview.
    const runExclusively = pLimit(1);

    async function renderDataUrl(request) {
        const {data, format} = await renderer.renderPicture(request);

        return `data:${mime.lookup(format)};base64,${data.toString('base64')}`;
    }

    app.post(
        '/signs/preview',
        {
            config: {action: 'signs.preview'},
            schema: {summary: 'Draw a sign without saving it', body: signPreviewRequestSchema, response: {200: signPreviewSchema}},
        },
        async ({session, body: {sign, sizes}}) => {
            const renderDataUrls = (photo) => Promise.all(sizes.map((size) => renderDataUrl({sign, size, photo})));

            await rateLimiter.countEvent(session.userId);

            return {
                pictureUrls: await runExclusively(() => runWithSignPhoto(context, session, sign, renderDataUrls)),
                unsupportedCharacters: findUnsupportedCharacters(
                    listSignTexts(sign)
                        .map(({text}) => text)
                        .join('\n'),
                ),
            };
        },
    );
}
