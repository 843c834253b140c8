import fs from 'node:fs/promises';
import {computeRequiredRendition, UPRIGHT_FULL_HD_TARGET} from '@vitrina/contract';
import sharp from 'sharp';
import {createRenditionWriter} from '../media/conversion/renditionWriter.js';
import {completeConversion, findConversionRow, THUMBNAIL_SIZE} from '../media/index.js';
import {listScreenUsages} from '../renditions/screenUsage.js';
import {runWithSignPhoto} from './signPhotos.js';

const PRIMARY_SIZE = UPRIGHT_FULL_HD_TARGET.panelSize;
const THUMBNAIL_OUTPUT = {kind: 'thumbnail', width: THUMBNAIL_SIZE, height: (THUMBNAIL_SIZE * PRIMARY_SIZE.height) / PRIMARY_SIZE.width};
// Any further size follows on demand.
const MAX_VARIANTS_PER_EDIT = 8;

const formatSize = ({width, height}) => `${width}x${height}`;

/** Resolves to an output for each size, other than the primary's, in which screens play the sign `row`. */
async function listVariantOutputs({database, clock}, row) {
    const usages = await listScreenUsages(database, {accountId: row.account_id, mediaIds: [row.id]}, clock.now());
    const sizes = usages.sort((left, right) => left.priority - right.priority).map(({target}) => computeRequiredRendition(row, target));
    const outputBySize = new Map(sizes.map((size) => [formatSize(size), {kind: 'variant', ...size}]));

    outputBySize.delete(formatSize(PRIMARY_SIZE));

    return [...outputBySize.values()].slice(0, MAX_VARIANTS_PER_EDIT);
}

/** Scaling the primary picture takes a fraction of the time of drawing the sign again. */
async function createThumbnail({data, format}) {
    return {...THUMBNAIL_OUTPUT, format, data: await sharp(data).resize(THUMBNAIL_OUTPUT.width, THUMBNAIL_OUTPUT.height).toBuffer()};
}

/** Resolves to the Renditions of `pictures`. */
function writePictures(pictures, writeRenditions) {
    return writeRenditions(
        pictures.map(({kind, format}) => ({kind, format})),
        async (outputFiles) => {
            for (const [index, {path}] of outputFiles.entries()) {
                await fs.writeFile(path, pictures[index].data);
            }

            return pictures.map(({width, height}) => ({width, height}));
        },
    );
}

export function registerRenderJobs(context, renderer) {
    const {database, files} = context;

    /** Draws the sign `row` for each of `outputs`, a `{kind, width, height}`, and resolves to them with their `data` and `format`. */
    function renderPictures(row, outputs) {
        return runWithSignPhoto(context, {accountId: row.account_id}, row.sign, (photo) =>
            Promise.all(outputs.map(async (size) => ({...size, ...(await renderer.renderPicture({sign: row.sign, size, photo}))}))),
        );
    }

    /** Stores the pictures of every screen with the edit, so that it reaches them together and waits for no backlog of other renditions. */
    async function renderSign({conversionId}) {
        const row = await findConversionRow(database, conversionId);

        if (row) {
            const pictures = await renderPictures(row, [...(await listVariantOutputs(context, row)), {kind: 'primary', ...PRIMARY_SIZE}]);
            const thumbnail = await createThumbnail(pictures.at(-1));

            await files.runWithFiles(async (fileWriter) => {
                const renditions = await writePictures([...pictures, thumbnail], createRenditionWriter(fileWriter));

                await completeConversion(context, row, {renditions, ...PRIMARY_SIZE});
            });
        }
    }

    /** @type {import('../media/renditions.js').RenditionRenderer['renderRendition']} */
    async function renderRendition({row, format, writeRenditions}) {
        const isStored = await database.queryRow(
            "SELECT FROM renditions WHERE media_id = $1 AND version = $2 AND kind = 'variant' AND width = $3 AND height = $4",
            [row.id, row.version, format.width, format.height],
        );

        return isStored ? [] : writePictures(await renderPictures(row, [{kind: 'variant', ...format}]), writeRenditions);
    }

    context.jobs.addQueue({concurrency: 2, tasks: {renderSign}});
    context.renditionRenderers.set('sign', {renderRendition});
}
