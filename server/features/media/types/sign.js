import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {deriveSignName, listSignTexts} from '@vitrina/contract';
import {findUnsupportedCharacters} from '../../../platform/fonts/glyphs.js';
import {ApiError, createNotFoundError, createValidationError} from '../../../platform/http/apiError.js';
import {enqueueJob} from '../../../platform/jobs/enqueueJob.js';

const MAX_ATTEMPTS = 4;

/** Queues a conversion that the feature `signs` runs, and resolves to the columns that `command` must store in the item. */
export async function enqueueSignRender({transaction, accountId}, {status}) {
    const conversionId = randomUUID();
    const isReady = status === 'ready';

    await enqueueJob(transaction, 'renderSign', {conversionId}, {accountId, jobKey: conversionId, maxAttempts: MAX_ATTEMPTS});

    return {
        conversion_id: conversionId,
        pending_rotation: 0,
        status: isReady ? 'ready' : 'processing',
        update_pending: isReady,
        failure_code: null,
    };
}

async function assertSignRenderable({transaction, accountId}, sign) {
    const issues = listSignTexts(sign).flatMap(({field, text}) => {
        const characters = findUnsupportedCharacters(text);
        const message = `has characters that no font can draw: ${characters.join(' ')}`;

        return characters.length > 0 ? [{field: `sign.${field}`, reason: 'unsupported_characters', message, characters}] : [];
    });

    if (issues.length > 0) {
        throw createValidationError(issues);
    }

    if (sign.photoMediaId) {
        const photo = await transaction.queryRow('SELECT type FROM media WHERE account_id = $1 AND id = $2', [
            accountId,
            sign.photoMediaId,
        ]);

        if (!photo) {
            throw createNotFoundError('sign.photoMediaId', sign.photoMediaId);
        }

        if (photo.type !== 'image') {
            throw createValidationError([{field: 'sign.photoMediaId', message: `must refer to an image, got type ${photo.type}`}]);
        }
    }
}

/** @type {import('./index.js').TypeModule} */
export const signModule = {
    async prepareCreation(command, {sign, name = deriveSignName(sign)}) {
        await assertSignRenderable(command, sign);

        return {name, sign, ...(await enqueueSignRender(command, {}))};
    },

    async prepareChanges(command, row, {name, sign, baseSign = row.sign}) {
        if (!sign || isDeepStrictEqual(sign, row.sign)) {
            return sign && row.failure_code ? enqueueSignRender(command, row) : {};
        }

        if (!isDeepStrictEqual(baseSign, row.sign)) {
            throw new ApiError('sign_conflict', 'baseSign differs from the stored sign, which is details.sign', {sign: row.sign});
        }

        await assertSignRenderable(command, sign);

        return {
            name: name ?? deriveSignName(sign, row),
            sign,
            ...(await enqueueSignRender(command, row)),
        };
    },
};
