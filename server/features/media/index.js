import {MS_PER_HOUR} from '@vitrina/contract';
import {registerConversionJobs} from './conversion/conversionJobs.js';
import {registerFrameStripJob} from './editing/frameStrips.js';
import {registerEditRoutes} from './editing/routes.js';
import {readMediaItems} from './mediaItems.js';
import {logMissingMedia} from './missingFiles.js';
import {deleteExpiredMedia} from './retainedMedia.js';
import {registerMediaRoutes} from './routes.js';

export {ConversionError} from './conversion/conversionError.js';
export {completeConversion, enqueueUploadConversion, findConversionRow} from './conversion/conversionState.js';
export {ENCODER_OPTIONS, limitSize, openImage, THUMBNAIL_SIZE} from './conversion/images/imageRendering.js';
export {getFocalPoint} from './editing/editState.js';
export {presentMediaItem} from './mediaItems.js';
export {findMediaRow, listSignsUsingPhotos, readCommandMediaRow, updateMediaRow} from './mediaRows.js';
export {formatPlayerSource, PLAYER_SOURCE_COLUMNS} from './mediaSource.js';
export {checkMediaFiles} from './missingFiles.js';
export {deleteOriginals, insertPendingOriginal, storeNextVersion} from './renditions.js';
export {enqueueSignRender} from './types/sign.js';
export {enqueueRender, enqueueRenderJob, RENDER_JOB_KEY_PREFIX} from './types/webPage.js';
export {expireUploads, listUnfinishedUploads} from './upload/resumable/uploadRows.js';
export {writeOriginal} from './upload/receiveUpload.js';
export {assertFileSize} from './upload/uploadFields.js';

export const mediaFeature = {
    async register(app, context) {
        const startupCheck = logMissingMedia(context);

        app.addHook('onClose', () => startupCheck);
        context.recordSources.set('media', {isShared: true, readRecords: (scope) => readMediaItems(context, scope, scope.ids)});
        context.scheduler.addTask('deleteExpiredMedia', MS_PER_HOUR, () => deleteExpiredMedia(context));
        registerConversionJobs(context);
        registerFrameStripJob(context);
        registerEditRoutes(app, context);
        await registerMediaRoutes(app, context);
    },
};
