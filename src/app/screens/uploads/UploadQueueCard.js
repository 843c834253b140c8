import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useContext, useEffect, useRef} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button, IconTile, ListRow, ProgressBar, Row, RowGroup, ScrollToTopContext, Status} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useCancelledUploads, useConnection, usePendingPicks, useUploadQueue, useUploads} from 'app/store';
import {SPACING, useTheme} from 'app/theme';
import {isAccepted, isFailed, isOutgoing, isReady, isReplacement, isSettled, sortFailedFirst} from 'core/uploads/upload';
import {useAddToPlaylist} from 'app/screens/playlists/picker/useAddToPlaylist';
import {UploadListSheet} from './UploadListSheet';
import {UploadRow} from './UploadRow';
import {useRowShiftGuard} from './useRowShiftGuard';
import {useShowOnScreen} from './useShowOnScreen';
import {useVisibleUploads} from './useUploadNotices';

const MAX_ROW_COUNT = 3;

function BatchRow({uploads}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const {isOnline} = useConnection();
    const count = uploads.length;
    const readyCount = uploads.filter(isReady).length;
    const failedCount = uploads.filter(isFailed).length;
    const isFinished = uploads.every(isSettled);
    const finishedTile = failedCount > 0 ? {icon: faTriangleExclamation, tone: 'error'} : {icon: faCheck, tone: 'success'};
    const label = readyCount === count ? t('uploads.batch.ready', {count}) : t('uploads.batch.partial', {readyCount, total: count});
    // An upload adds 0.5 to the progress once the server has accepted it, and 1 once it is ready.
    const ratio = (uploads.filter(isAccepted).length + readyCount) / 2 / (count - failedCount);

    return (
        <ListRow
            strong
            label={label}
            leading={<IconTile {...(isFinished ? finishedTile : {icon: faCloudArrowUp})} />}
            onPress={() => showOverlay(UploadListSheet)}
            testID="upload-batch">
            {!isFinished && <ProgressBar ratio={ratio} label={t('uploads.title')} />}
            {!isOnline && uploads.some(isOutgoing) && <Status tone="neutral" label={t('uploads.status.offline')} />}
            {failedCount > 0 && <Status tone="error" label={t('uploads.batch.failed', {count: failedCount})} />}
        </ListRow>
    );
}

/** A cancelled replacement that the server may have accepted. */
function CancellingRow({upload}) {
    const {t} = useTranslation();

    return (
        <ListRow strong label={upload.name} numberOfLines={1} leading={<IconTile icon={faCloudArrowUp} />} testID="upload-cancelling">
            <Status tone="neutral" label={t('uploads.status.cancelling')} />
        </ListRow>
    );
}

/** The pickers report nothing when they close, so this row is already behind an open one. */
function PreparingRow() {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const scrollToTop = useContext(ScrollToTopContext);

    useEffect(() => {
        scrollToTop?.();
    }, [scrollToTop]);

    return (
        <ListRow
            strong
            label={t('uploads.status.preparing')}
            description={t('uploads.status.preparingHint')}
            leading={<IconTile icon={faCloudArrowUp} />}
            trailing={<ActivityIndicator aria-hidden color={colors.textSecondary} />}
            testID="upload-preparing"
        />
    );
}

function ReadyActions({readyUploads}) {
    const {t} = useTranslation();
    const {removeUploads} = useUploadQueue();
    const addToPlaylist = useAddToPlaylist();
    const showOnScreen = useShowOnScreen();
    const mediaIds = readyUploads.map(({mediaId}) => mediaId);
    const isBatch = readyUploads.length > 1;

    async function handleAddToPlaylist() {
        if (await addToPlaylist(mediaIds)) {
            removeUploads(readyUploads);
        }
    }

    return (
        <Row wrap gap="none" justify="space-between" style={styles.actions}>
            {isBatch && (
                <Button
                    variant="link"
                    small
                    isWrite
                    label={t('uploads.batch.showOnScreen', {value: readyUploads.length})}
                    onPress={() => showOnScreen(...mediaIds)}
                    testID="uploads-show-on-screen"
                />
            )}
            <Button
                variant="link"
                small
                isWrite
                label={isBatch ? t('uploads.batch.addToPlaylist', {value: readyUploads.length}) : t('media.addToPlaylist')}
                onPress={handleAddToPlaylist}
                testID="uploads-add-to-playlist"
            />
            <Button
                variant="link"
                small
                color="textSecondary"
                label={t('uploads.dismiss')}
                onPress={() => removeUploads(readyUploads)}
                testID="uploads-dismiss"
            />
        </Row>
    );
}

/** Scrolls the card into view when an upload is added. */
function useScrollToNewUploads(uploads) {
    const scrollToTop = useContext(ScrollToTopContext);
    const lastPosition = uploads.at(-1)?.position ?? 0;
    const maxPositionRef = useRef(lastPosition);

    useEffect(() => {
        if (lastPosition > maxPositionRef.current) {
            maxPositionRef.current = lastPosition;
            scrollToTop?.();
        }
    }, [lastPosition, scrollToTop]);
}

/** The current user's uploads, or nothing, for the top of a page. With `mediaId`, only the replacements of that item. */
export function UploadQueueCard({mediaId, hidesReady}) {
    const uploads = useUploads().filter((upload) => !mediaId || (upload.mediaId === mediaId && isReplacement(upload)));
    const cancellingUploads = useCancelledUploads().filter(
        (upload) => isReplacement(upload) && !upload.isAbsentFromServer && (!mediaId || upload.mediaId === mediaId),
    );
    const isPreparing = usePendingPicks().some(({replacedMedia}) => !mediaId || replacedMedia?.id === mediaId);
    const shiftGuard = useRowShiftGuard();
    const readyUploads = uploads.filter((upload) => isReady(upload) && !isReplacement(upload));
    const isBatch = uploads.length > MAX_ROW_COUNT;
    // A photo that is taken during a batch keeps its own row, so that showing it takes no further tap.
    const listedUploads = isBatch ? uploads.filter(({isCapture}) => isCapture).slice(1 - MAX_ROW_COUNT) : sortFailedFirst(uploads);
    // The media picker lists ready files itself, and their actions would lead away from the playlist.
    const isShown = (upload) => !hidesReady || !isReady(upload);

    useVisibleUploads(mediaId);
    useScrollToNewUploads(uploads);

    if (!isPreparing && !uploads.some(isShown) && cancellingUploads.length === 0) {
        return null;
    }

    return (
        <RowGroup testID="upload-queue">
            {isPreparing && <PreparingRow />}
            {isBatch && <BatchRow uploads={uploads} />}
            {listedUploads.filter(isShown).map((upload) => (
                <UploadRow key={upload.id} upload={upload} shiftGuard={shiftGuard} showsVideoFrame />
            ))}
            {cancellingUploads.map((upload) => (
                <CancellingRow key={upload.id} upload={upload} />
            ))}
            {readyUploads.some(isShown) && <ReadyActions readyUploads={readyUploads} />}
        </RowGroup>
    );
}

const styles = StyleSheet.create({actions: {paddingHorizontal: SPACING.sm}});
