import {isDeepStrictEqual} from 'node:util';
import {deriveSignName, listSignTexts, signPreviewRequestSchema} from '@vitrina/contract';
import {HttpError, parseInput} from '../httpError.js';

// Stands in for the fonts of the real server, which have no Chinese characters.
const findUnsupportedCharacters = (text) => [...new Set(text.match(/[\u4e00-\u9fff]/g))];

/** Returns the fields that a request with a `sign` stores in `media`, which is undefined for a new item. */
export function prepareSignFields({sign, baseSign, name}, media) {
    const issues = listSignTexts(sign)
        .map(({field, text}) => ({field: `sign.${field}`, characters: findUnsupportedCharacters(text)}))
        .filter(({characters}) => characters.length > 0);

    if (baseSign && !isDeepStrictEqual(baseSign, media.sign) && !isDeepStrictEqual(sign, media.sign)) {
        throw new HttpError('sign_conflict', {sign: media.sign});
    }

    if (issues.length > 0) {
        throw new HttpError('validation_failed', {issues});
    }

    return {sign, name: name ?? deriveSignName(sign, media)};
}

export function createSignRoutes() {
    return {
        'POST /signs/preview': ({body}) => {
            const {sign, sizes} = parseInput(signPreviewRequestSchema, body);

            return {
                pictureUrls: sizes.map((size) => `data:application/json,${encodeURIComponent(JSON.stringify({sign, size}))}`),
                unsupportedCharacters: findUnsupportedCharacters(JSON.stringify(sign)),
            };
        },
    };
}
