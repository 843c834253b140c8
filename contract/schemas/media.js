import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {MEDIA_TYPE_NAMES} from '../mediaTypes.js';
import {normalizeWebUrl} from '../webUrl.js';
import {createIdListSchema, describeIssue, idSchema, nameSchema, sharedRecordSchema, textSchema} from './fields.js';
import {focalPointSchema} from './geometry.js';
import {mediaEditsSchema, uneditedFileSchema} from './mediaEdits.js';
import {signRequestSchema, signSchema, storedSignSchema} from './signs.js';

const URL_MESSAGES = {
    url_not_https: 'must use the https scheme',
    url_invalid: 'must be a valid URL without credentials',
    url_too_long: `must have at most ${LIMITS.urlLength} characters`,
};

export const ZOOM_RANGE = Object.freeze({min: 0.5, max: 3});

const zoomSchema = z.number().min(ZOOM_RANGE.min).max(ZOOM_RANGE.max);

export const webUrlSchema = textSchema.transform((text, context) => {
    const {url, reason} = normalizeWebUrl(text);

    if (reason) {
        context.addIssue({code: 'custom', ...describeIssue(reason, URL_MESSAGES[reason])});
    }

    return url;
});

export const folderSchema = sharedRecordSchema.extend({parentId: z.string().nullable(), name: z.string()});
export const folderRequestSchema = z.object({name: nameSchema, parentId: idSchema.nullish()});
export const folderChangesSchema = folderRequestSchema.partial();

export const mediaTypeSchema = z.enum(MEDIA_TYPE_NAMES);

/** The fields that a MediaItem and an item of the player's config message share. */
export const mediaSourceSchema = z.object({
    type: mediaTypeSchema,
    // For a web page, its own address. For a file, its rendition; null until the first one is ready.
    url: z.string().nullable(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    // When false, every screen shows the item as in `fit`. The defaults are for records that a 1.0 app cached.
    cropAllowed: z.boolean().default(true),
    // The point that `fill` keeps in view, in fractions from the top left.
    focalPoint: focalPointSchema.nullable().default(null),
    // What covers a screen's empty edges around the item: the colour of its edges as "#rrggbb", or a small, dim, blurred copy.
    backdrop: z.union([z.object({color: z.string()}), z.object({url: z.string()})]).nullish(),
    // Documents only, null until the first conversion.
    pageCount: z.number().nullish(),
    // Web pages only, null until the first render: a sandboxed frame, or the server's picture.
    displayMode: z.enum(['live', 'snapshot']).nullish(),
    snapshotUrls: z.object({landscape: z.string(), portrait: z.string()}).nullish(),
    // Present while the server cannot load the page. A player cannot read the HTTP status of another origin itself.
    isPageFailing: z.boolean().optional(),
    // Web pages only.
    zoom: z.number().optional(),
});

export const mediaItemSchema = sharedRecordSchema.extend({
    ...mediaSourceSchema.shape,
    folderId: z.string().nullable(),
    name: z.string(),
    thumbnailUrl: z.string().nullable(),
    sizeBytes: z.number(),
    durationSec: z.number().nullable(),
    hideOverlays: z.boolean(),
    uploadedAt: z.string(),
    status: z.enum(['uploading', 'processing', 'ready', 'failed']),
    // True while a ready item's replacement, rotation or new render is processed; the current file plays meanwhile.
    updatePending: z.boolean(),
    // From 0 to 1, only while a long conversion runs.
    conversionProgress: z.number().optional(),
    // Why the item failed or, on a ready item, why its latest update did.
    failureCode: z.string().nullable(),
    // Absent without any. While `updatePending`, they are the requested ones.
    edits: mediaEditsSchema.optional(),
    // Absent when `url` is that file and no edit or rotation is pending.
    unedited: uneditedFileSchema.optional(),
    // Absent until `POST /media/{id}/frame-strip` has made it.
    frameStripUrl: z.string().optional(),
    // Ready documents only: a picture of each page, in order.
    pageUrls: z.array(z.string()).optional(),
    // Only for a web page whose address is a file. The item's size, duration and pages are then that file's.
    linkedFile: z.object({type: mediaTypeSchema, url: z.string()}).optional(),
    // Signs only.
    sign: storedSignSchema.optional(),
});

export const webPageRequestSchema = z.object({
    type: z.literal('webpage'),
    url: webUrlSchema,
    name: nameSchema,
    folderId: idSchema.nullish(),
    hideOverlays: z.boolean().default(false),
    zoom: zoomSchema.default(1),
});

/** The JSON body of `POST /media`. */
export const mediaRequestSchema = z.discriminatedUnion('type', [webPageRequestSchema, signRequestSchema]);

/**
 * `url`, `hideOverlays` and `zoom` apply to web pages only. A null `failureCode` dismisses the failed update of a ready file. With `baseSign`, `sign`
 * is refused when the item has another one by now.
 */
export const mediaChangesSchema = z
    .object({
        name: nameSchema,
        folderId: idSchema.nullable(),
        url: webUrlSchema,
        hideOverlays: z.boolean(),
        zoom: zoomSchema,
        cropAllowed: z.boolean(),
        focalPoint: focalPointSchema.nullable(),
        failureCode: z.null(),
        sign: signSchema,
        baseSign: signSchema,
    })
    .partial();

/** With `baseRevision`, a replacement is refused when the item received another file after that revision. */
export const replacementQuerySchema = z.object({baseRevision: z.coerce.number().int().min(0).optional()});

const mediaSelectionSchema = z.object({mediaIds: createIdListSchema(LIMITS.mediaPerAccount).min(1)});

/** The body of `POST /media/move`, whose response is one page with every moved item. */
export const bulkMediaMoveSchema = mediaSelectionSchema.extend({folderId: idSchema.nullable()});

/** The body of `POST /media/delete`. The items may be removed from the confirmed playlists and signs, and from no other. */
export const bulkMediaDeletionSchema = mediaSelectionSchema.extend({
    confirmedPlaylistIds: createIdListSchema(LIMITS.playlistsPerAccount).default([]),
    confirmedSignIds: createIdListSchema(LIMITS.mediaPerAccount).default([]),
});

export const mediaRotationSchema = z.object({degrees: z.literal([90, 180, 270])});
