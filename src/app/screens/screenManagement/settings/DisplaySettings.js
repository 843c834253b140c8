import {parseResolution} from '@vitrina/contract';
import {useCallback, useState} from 'react';
import {SectionHeader, Stack, Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useDerivedValue, useRecord, useRecordGetter} from 'app/store';
import {classifyResizeEffect, createPreview} from 'core/screens/previewGeometry';
import {listPreviewMediaIds} from 'core/screens/screenContent';
import {useOrientationSheet} from '../useOrientationSheet';
import {useScreenUpdates} from '../useScreenUpdates';
import {DisplayPreview} from './DisplayPreview';
import {ResizeModeTiles, RotationTiles} from './DisplayTiles';

function usePreviewItem(screen) {
    const getRecord = useRecordGetter();
    const nowMs = useNow();
    const [selectedMediaId, setSelectedMediaId] = useState(null);
    const mediaIds = useDerivedValue(
        ['playlists', 'media'],
        useCallback(() => listPreviewMediaIds(screen, getRecord, nowMs), [screen, getRecord, nowMs]),
    );
    const itemIndex = Math.max(mediaIds.indexOf(selectedMediaId), 0);

    return {
        media: useRecord('media', mediaIds[itemIndex]),
        itemIndex,
        itemCount: mediaIds.length,
        onIndexChange: (index) => setSelectedMediaId(mediaIds[index]),
    };
}

/** The live preview with the rotation and the resize mode of `draft`. */
export function DisplaySettings({screen, draft}) {
    const {t} = useTranslation();
    const {formatPercent} = useFormatters();
    const [saveChanges] = useScreenUpdates();
    const askOrientation = useOrientationSheet(screen.id, saveChanges);
    const previewItem = usePreviewItem(screen);
    const {rotation, resizeMode} = draft.values;
    const preview = createPreview(previewItem.media, {panelSize: parseResolution(screen.resolution), rotation, resizeMode});
    const effect = classifyResizeEffect(preview.layout);
    const isOnline = screen.status === 'online';

    const orientationAction = {
        label: t('screens.orientation.title'),
        onPress: async () => (await askOrientation()) && draft.discardEdit('rotation'),
        disabled: !isOnline,
        isWrite: true,
        testID: 'which-side-is-up',
    };

    return (
        <Stack>
            <DisplayPreview preview={preview} {...previewItem} />
            <SectionHeader title={t('screens.fields.rotation')} action={orientationAction} />
            {!isOnline && (
                <Text variant="caption" color="textSecondary">
                    {t('screens.orientation.unavailable')}
                </Text>
            )}
            <RotationTiles {...draft.getFieldProps('rotation')} />
            <SectionHeader title={t('screens.fields.resizeMode')} />
            <ResizeModeTiles {...draft.getFieldProps('resizeMode')} preview={preview} />
            <Text variant="caption" color="textSecondary" aria-live="polite" testID="resize-effect">
                {t(`screens.effects.${effect.type}`, {percent: formatPercent(effect.ratio)})}
            </Text>
        </Stack>
    );
}
