import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {memo, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton, ListRow, Row, Thumbnail} from 'app/components';
import {useNow, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useDerivedValue, useRecord, useUploadProgress, useUploadQueue} from 'app/store';
import {SPACING, useIsCompactLayout} from 'app/theme';
import {getShowingState, selectScreensShowing} from 'core/screens/contentOverrides';
import {hasConflict, isAccepted, isFailed, isOutgoing, isReady, isReplacement, isRetryable} from 'core/uploads/upload';
import {useEditAction} from 'app/screens/media/editors/EditSheet';
import {useAddToPlaylist} from 'app/screens/playlists/picker/useAddToPlaylist';
import {UploadStatus} from './UploadStatus';
import {useDiscardUploads} from './useDiscardUploads';
import {useShowOnScreen} from './useShowOnScreen';

function UploadThumbnail({upload: {type, localUri}, thumbnailUrl, showsVideoFrame}) {
    const {Video} = useAdapters().views;

    if (type === 'image') {
        return <Thumbnail size="small" uri={localUri ?? thumbnailUrl} />;
    }

    if (type === 'document') {
        return <Thumbnail size="small" uri={thumbnailUrl} fallbackIcon={faFileLines} />;
    }

    return (
        <Thumbnail size="small" uri={localUri ? null : thumbnailUrl} fallbackIcon={faFilm}>
            {localUri && showsVideoFrame ? <Video uri={localUri} paused muted style={StyleSheet.absoluteFill} /> : null}
        </Thumbnail>
    );
}

function RemoveButton({upload, name, onPress}) {
    const {t} = useTranslation();
    const isSent = useUploadProgress(upload.id)?.ratio === 1 || upload.status === 'processing';
    const label = isOutgoing(upload) ? t('uploads.cancelUpload', {name}) : t('uploads.dismiss');

    // A replacement that has been sent cannot be cancelled.
    if (isReplacement(upload) && isSent) {
        return null;
    }

    return <IconButton icon={faXmark} color="textSecondary" size={18} label={label} onPress={onPress} testID="upload-remove" />;
}

function useShowingScreens(mediaId) {
    const nowMs = useNow();

    return useDerivedValue(
        'screens',
        useCallback(
            (allScreens) => {
                const screens = mediaId ? selectScreensShowing(allScreens, [mediaId], nowMs) : [];

                return {screenNames: screens.map(({name}) => name), applyState: getShowingState(screens, nowMs)};
            },
            [mediaId, nowMs],
        ),
    );
}

/** `showsVideoFrame` costs a hardware decoder per video, so a long list leaves it off. `shiftGuard` is the list's useRowShiftGuard. */
export const UploadRow = memo(function MemoizedUploadRow({upload, showsVideoFrame, shiftGuard}) {
    const {t} = useTranslation();
    const {showActionSheet} = useOverlays();
    const {retryUploads, removeUploads} = useUploadQueue();
    const {mediaId} = upload;
    // The row of a failed replacement is about the new file, not the item that stays.
    const media = useRecord('media', isReplacement(upload) && isFailed(upload) ? null : mediaId);
    const {screenNames, applyState} = useShowingScreens(mediaId);
    const showOnScreen = useShowOnScreen();
    const addToPlaylist = useAddToPlaylist();
    const editAction = useEditAction(media);
    const discardUploads = useDiscardUploads();
    const isCompact = useIsCompactLayout();
    const name = media?.name ?? upload.name;
    const isNewItem = isAccepted(upload) && !isReplacement(upload);
    const handlers = {
        show: () => showOnScreen(mediaId),
        addToPlaylist: () => addToPlaylist([mediaId]),
        edit: editAction?.onPress,
        dismiss: () => (isAccepted(upload) ? removeUploads([upload]) : discardUploads([upload])),
    };

    function guardPress(handler, {shiftsRows} = {}) {
        return () => {
            if (!shiftGuard.isPressAllowed(upload.id)) {
                return undefined;
            }

            if (shiftsRows) {
                shiftGuard.reportShift(upload.id);
            }

            return handler();
        };
    }

    const handleRemove = guardPress(handlers.dismiss, {shiftsRows: true});

    async function openMenu() {
        const actions = [
            {value: 'show', icon: faTv, label: t('media.showOnScreen'), isWrite: true},
            // A video's default duration in a playlist is unknown until it is processed.
            isReady(upload) && {value: 'addToPlaylist', icon: faListUl, label: t('media.addToPlaylist'), isWrite: true},
            editAction && {value: 'edit', icon: editAction.icon, label: editAction.label, isWrite: true},
            {value: 'dismiss', icon: faXmark, label: t('uploads.dismiss')},
        ];

        handlers[await showActionSheet({title: name, actions: actions.filter(Boolean)})]?.();
    }

    function renderTrailingAction() {
        if (isNewItem) {
            const label = screenNames.length > 0 ? t('uploads.show.change') : t('media.showOnScreen');
            const buttonProps = {isWrite: true, label, onPress: guardPress(handlers.show), testID: 'upload-show'};

            return isCompact ? (
                <IconButton {...buttonProps} icon={faTv} />
            ) : (
                <Button {...buttonProps} variant="link" small style={styles.link} />
            );
        }

        return <RemoveButton upload={upload} name={name} onPress={handleRemove} />;
    }

    return (
        <ListRow
            strong
            label={name}
            numberOfLines={isCompact ? 2 : 1}
            leading={<UploadThumbnail upload={upload} thumbnailUrl={media?.thumbnailUrl} showsVideoFrame={showsVideoFrame} />}
            actions={!isFailed(upload) && renderTrailingAction()}
            chevron="none"
            {...(isNewItem && {onPress: guardPress(openMenu)})}
            testID="upload-row">
            <UploadStatus upload={upload} media={media} screenNames={screenNames} applyState={applyState} />
            {isFailed(upload) && (
                <Row wrap gap="sm" style={styles.failureActions}>
                    {isRetryable(upload) && (
                        <Button
                            variant="link"
                            small
                            isWrite
                            label={hasConflict(upload) ? t('uploads.replaceAnyway') : t('common.retry')}
                            onPress={guardPress(() => retryUploads([upload]), {shiftsRows: true})}
                            testID="upload-retry"
                        />
                    )}
                    <Button variant="link" small label={t('uploads.discard.action')} onPress={handleRemove} testID="upload-remove" />
                </Row>
            )}
        </ListRow>
    );
});

const styles = StyleSheet.create({link: {maxWidth: '36%'}, failureActions: {marginLeft: -SPACING.sm, marginBottom: -SPACING.sm}});
