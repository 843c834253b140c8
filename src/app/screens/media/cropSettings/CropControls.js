import {v4 as createUuid} from 'uuid';
import {Button, ListRow, Row, RowGroup, SwitchRow} from 'app/components';
import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {FocalPointSheet} from './FocalPointSheet';

function useCropActions(media, panels) {
    const {t} = useTranslation();
    const {showOverlay, showToast} = useOverlays();
    const {updateMedia} = useActions();
    const createUndoAction = useUndoAction();

    const [saveField] = useWriteAction(
        async (field, value) => {
            const activityId = createUuid();

            await updateMedia(media.id, {[field]: value}, activityId);
            showToast({message: t('screenSettings.crop.saved', {name: media.name}), action: createUndoAction(activityId)});
        },
        {allowsOverlap: true},
    );

    return {
        setCropAllowed: (isAllowed) => saveField('cropAllowed', isAllowed),
        editFocalPoint: () => showOverlay(FocalPointSheet, {media, panels, onSave: (focalPoint) => saveField('focalPoint', focalPoint)}),
    };
}

/** The `cropAllowed` and `focalPoint` of `media`, for Media detail. */
export function CropRows({media}) {
    const {t} = useTranslation();
    const {setCropAllowed, editFocalPoint} = useCropActions(media);

    return (
        <RowGroup>
            <SwitchRow
                isWrite
                label={t('screenSettings.crop.never')}
                description={t('screenSettings.crop.neverHint')}
                checked={!media.cropAllowed}
                onChange={(isChecked) => setCropAllowed(!isChecked)}
                testID="media-never-crop"
            />
            {media.cropAllowed && (
                <ListRow
                    isWrite
                    label={t('screenSettings.crop.focalPoint')}
                    value={media.focalPoint ? t('screenSettings.crop.chosenPoint') : t('screenSettings.crop.center')}
                    onPress={editFocalPoint}
                    testID="media-focal-point"
                />
            )}
        </RowGroup>
    );
}

/** Offers both settings beneath a preview whose `layout` crops `media`. */
export function CropButtons({media, layout}) {
    const {t} = useTranslation();
    const {setCropAllowed, editFocalPoint} = useCropActions(media, [layout]);
    const buttonProps = {fill: true, small: true, isWrite: true, variant: 'subtle'};

    return (
        <Row wrap gap="sm">
            <Button
                {...buttonProps}
                label={t('screenSettings.crop.never')}
                onPress={() => setCropAllowed(false)}
                testID="preview-never-crop"
            />
            <Button {...buttonProps} label={t('screenSettings.crop.focalPoint')} onPress={editFocalPoint} testID="preview-focal-point" />
        </Row>
    );
}
