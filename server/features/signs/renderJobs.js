import {computeRequiredRendition, parseResolution, UPRIGHT_FULL_HD_TARGET} from '@vitrina/contract';
import {completeConversion, findConversionRow, THUMBNAIL_SIZE} from '../media/index.js';
import {formatSettingSql} from '../screens/screenConfigs.js';
import {runWithSignPhoto} from './signPhotos.js';

const PRIMARY_SIZE = UPRIGHT_FULL_HD_TARGET.panelSize;
const MAX_SCREEN_SHAPE_COUNT = 8;

/** Resolves to the kind and size of each picture of the sign `row`: its `url`, its thumbnail, and the account's most common screen shapes. */
async function listOutputs(database, row) {
    const screens = await database.queryRows(
        `SELECT resolution, ${formatSettingSql('rotation')} AS rotation FROM screens JOIN players ON screen_id = screens.id
         WHERE screens.account_id = $1 GROUP BY 1, 2 ORDER BY count(*) DESC LIMIT ${MAX_SCREEN_SHAPE_COUNT}`,
        [row.account_id],
    );
    const variants = screens.map((screen) => ({
        kind: 'variant',
        ...computeRequiredRendition(row, {...screen, panelSize: parseResolution(screen.resolution)}),
    }));
    const outputBySize = new Map(
        [...variants, {kind: 'primary', ...PRIMARY_SIZE}].map((output) => [`${output.width}x${output.height}`, output]),
    );

    return [
        ...outputBySize.values(),
        {kind: 'thumbnail', width: THUMBNAIL_SIZE, height: (THUMBNAIL_SIZE * PRIMARY_SIZE.height) / PRIMARY_SIZE.width},
    ];
}

/** All pictures of an edit are stored together, so that no TV shows the picture of another shape in between. */
export function registerRenderJobs(context, renderer) {
    const {database, files, jobs} = context;

    async function renderSign({conversionId}) {
        const row = await findConversionRow(database, conversionId);

        if (!row) {
            return;
        }

        const outputs = await listOutputs(database, row);

        await files.runWithFiles(async (fileWriter) => {
            async function writeRendition({kind, width, height}, photo) {
                const {data, extension} = await renderer.renderPicture({sign: row.sign, size: {width, height}, photo});

                return {kind, width, height, ...(await fileWriter.writeStream('public', extension, [data]))};
            }

            const renditions = await runWithSignPhoto(context, {accountId: row.account_id}, row.sign, (photo) => {
                const writes = outputs.map((output) => writeRendition(output, photo));

                // A write that ended after a failure would leave its file behind.
                return Promise.all(writes).finally(() => Promise.allSettled(writes));
            });

            await completeConversion(context, row, {renditions, ...PRIMARY_SIZE});
        });
    }

    jobs.addQueue({concurrency: 2, tasks: {renderSign}});
}
