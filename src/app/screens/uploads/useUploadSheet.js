import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faVideo} from '@fortawesome/free-solid-svg-icons/faVideo';
import {useErrorToast, useOverlays} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useRecordGetter, useUploadAccessGetter, useUploadQueue} from 'app/store';

const SOURCE_ICONS = {photo: faCamera, video: faVideo, library: faImages, file: faFolderOpen, sign: faFont, webPage: faGlobe};

/** Gives each file without a name that of `generateName(type)`, numbered when there are several. */
function nameFiles(files, generateName) {
    return files.map((file, index) => ({
        ...file,
        name: file.name?.trim() || generateName(file.type) + (files.length > 1 ? ` (${index + 1})` : ''),
    }));
}

/** Returns a function that tells the operator why a PickResult has no files. */
function usePickFailureNotice() {
    const {t} = useTranslation();
    const {confirm, showToast} = useOverlays();
    const {systemLinks} = useAdapters();
    const showErrorToast = useErrorToast();

    return async ({status, permission}) => {
        if (status !== 'denied') {
            showToast({message: t(`uploads.picker.${status}`), isError: true});

            return;
        }

        const opensSettings = await confirm({
            title: t(`uploads.permissions.${permission}.title`),
            message: t(`uploads.permissions.${permission}.message`),
            confirmLabel: t('uploads.permissions.openSettings'),
        });

        if (opensSettings) {
            await systemLinks.openAppSettings().catch(showErrorToast);
        }
    };
}

function useSourceSheet() {
    const {t} = useTranslation();
    const {formatBytes, formatDateTime} = useFormatters();
    const {confirm, showActionSheet} = useOverlays();
    const {mediaPicker} = useAdapters();
    const {captureFile, enqueueFiles, trackPick} = useUploadQueue();
    const getUploadAccess = useUploadAccessGetter();
    const showPickFailure = usePickFailureNotice();

    return async function openSourceSheet({title, subtitle, folderId, replacedMedia, forms = {}}) {
        // Read before the camera opens, because the session can end while it is open.
        const {userId, availableBytes} = getUploadAccess();
        const destination = {userId, folderId, replacedMedia};
        const generateName = (type) => t(`uploads.names.${type}`, {time: formatDateTime(Date.now())});
        const openCamera = (type) => captureFile(type, {...destination, name: generateName(type)});

        async function chooseFiles(openPicker) {
            const pickResult = await trackPick(destination, openPicker({allowsMultiple: !replacedMedia}));

            if (pickResult.status === 'picked') {
                enqueueFiles(nameFiles(pickResult.files, generateName), destination);
            }

            const count = pickResult.failedCount;
            const choosesAgain =
                count > 0 &&
                (await confirm({
                    title: t('uploads.picker.skippedTitle', {count}),
                    message: t('uploads.picker.skippedMessage'),
                    confirmLabel: t('uploads.picker.chooseAgain'),
                    cancelLabel: t('common.close'),
                }));

            return choosesAgain ? chooseFiles(openPicker) : pickResult;
        }

        const pickers = {
            photo: () => openCamera('image'),
            video: () => openCamera('video'),
            library: () => chooseFiles(mediaPicker.pickFromLibrary),
            file: () => chooseFiles(mediaPicker.pickFiles),
        };

        const source = await showActionSheet({
            title,
            subtitle: subtitle ?? (availableBytes !== null && t('uploads.sheet.free', {size: formatBytes(availableBytes, Math.floor)})),
            actions: Object.entries(SOURCE_ICONS)
                .filter(([value]) => pickers[value] || forms[value])
                .map(([value, icon]) => ({value, icon, label: t(`uploads.sheet.${value}`), isWrite: true})),
            testID: 'upload-sheet',
        });
        const result = await pickers[source]?.();

        if (forms[source]) {
            forms[source]();
        } else if (result && result.status !== 'picked' && result.status !== 'cancelled') {
            await showPickFailure(result);
        }
    };
}

/** Returns `openUploadSheet({folderId, onWriteSign, onAddWebPage})`. Without the callbacks, the sheet offers files only. */
export function useUploadSheet() {
    const {t} = useTranslation();
    const openSourceSheet = useSourceSheet();
    const getRecord = useRecordGetter();

    return ({folderId = null, onWriteSign, onAddWebPage} = {}) => {
        const folder = getRecord('folders', folderId);
        const title = folder ? t('uploads.sheet.folderTitle', {name: folder.name}) : t('uploads.sheet.title');

        return openSourceSheet({title, folderId, forms: {sign: onWriteSign, webPage: onAddWebPage}});
    };
}

/** Returns `replaceFile(media)`, which asks for one file and queues it in place of that item's. */
export function useReplaceFile() {
    const {t} = useTranslation();
    const openSourceSheet = useSourceSheet();

    return (media) =>
        openSourceSheet({
            title: t('uploads.sheet.replaceTitle', {name: media.name}),
            subtitle: t('uploads.sheet.replaceHint'),
            replacedMedia: media,
        });
}
