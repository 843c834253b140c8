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

/** The live preview with the edited `rotation` and `resizeMode`. */
export function DisplaySettings({screen, rotation, resizeMode, onEdit, onDiscardEdit}) {
    const {t} = useTranslation();
    const {formatPercent} = useFormatters();
    const [saveChanges] = useScreenUpdates();
    const showOrientationSheet = useOrientationSheet(screen.id, saveChanges);
    const previewItem = usePreviewItem(screen);
    const preview = createPreview(previewItem.media, {panelSize: parseResolution(screen.resolution), rotation, resizeMode});
    const effect = classifyResizeEffect(preview.layout);
    const isOnline = screen.status === 'online';

    const orientationAction = {
        label: t('screenSettings.orientation.title'),
        onPress: async () => (await showOrientationSheet()) && onDiscardEdit('rotation'),
        disabled: !isOnline,
        isWrite: true,
        testID: 'which-side-is-up',
    };

    return (
        <Stack>
            <DisplayPreview preview={preview} {...previewItem} />
            <SectionHeader title={t('screenSettings.fields.rotation')} action={orientationAction} />
            {!isOnline && (
                <Text variant="caption" color="textSecondary">
                    {t('screenSettings.orientation.unavailable')}
                </Text>
            )}
            <RotationTiles value={rotation} onChange={(value) => onEdit('rotation', value)} />
            <SectionHeader title={t('screenSettings.fields.resizeMode')} />
            <ResizeModeTiles value={resizeMode} onChange={(value) => onEdit('resizeMode', value)} preview={preview} />
            <Text variant="caption" color="textSecondary" aria-live="polite" testID="resize-effect">
                {t(`screenSettings.effects.${effect.type}`, {percent: formatPercent(effect.ratio)})}
            </Text>
        </Stack>
    );
}
