import {computeViewport} from '@vitrina/contract';
import {useCallback, useState} from 'react';
import {useNow} from 'app/hooks';
import {useLaidOutMedia} from 'app/screens/signs/useLaidOutMedia';
import {useDerivedValue, useRecord, useRecordGetter} from 'app/store';
import {createPreview, getLayoutSettings} from 'core/screens/previewGeometry';
import {listPreviewMediaIds} from 'core/screens/screenContent';

/** Returns the props of a DisplayPreview of `screen`, which may have unsaved settings. */
export function useScreenPreview(screen) {
    const getRecord = useRecordGetter();
    const nowMs = useNow();
    const [{mediaId, previousMediaId, stepCount}, setSelection] = useState({stepCount: 0});
    const mediaIds = useDerivedValue(
        ['playlists', 'media'],
        useCallback(() => listPreviewMediaIds(screen, getRecord, nowMs), [screen, getRecord, nowMs]),
    );
    const itemIndex = Math.max(mediaIds.indexOf(mediaId), 0);
    const media = useRecord('media', mediaIds[itemIndex]);
    const previousMedia = useRecord('media', previousMediaId);
    const settings = getLayoutSettings(screen);
    const preview = createPreview(useLaidOutMedia(media, computeViewport(settings)), settings);
    const previousLayers =
        previousMedia && screen.transition === 'fade'
            ? [{id: `${stepCount - 1}:${previousMediaId}`, preview: createPreview(previousMedia, settings)}]
            : [];

    return {
        media,
        preview,
        layers: [...previousLayers, {id: `${stepCount}:${media?.id}`, preview}],
        itemIndex,
        itemCount: mediaIds.length,
        onStep: (step) =>
            setSelection({
                mediaId: mediaIds[(itemIndex + step + mediaIds.length) % mediaIds.length],
                previousMediaId: media?.id,
                stepCount: stepCount + 1,
            }),
    };
}
