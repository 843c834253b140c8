import {isScreenClosed} from '@vitrina/contract';
import {SectionHeader, Stack, Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {CropButtons} from 'app/screens/media/cropSettings/CropControls';
import {useClosedText} from 'app/screens/schedule/useClosedText';
import {classifyResizeEffect} from 'core/screens/previewGeometry';
import {useOrientationSheet} from '../useOrientationSheet';
import {useScreenUpdates} from '../useScreenUpdates';
import {DisplayPreview} from './DisplayPreview';
import {ResizeModeTiles, RotationTiles} from './DisplayTiles';
import {useScreenPreview} from './useScreenPreview';

function getBarsTextName({layout, picture, backdrop}) {
    if (layout.cropAllowed === false && layout.resizeMode !== 'fit') {
        return 'neverCropped';
    }

    // The test pattern has no backdrop, but stands for pictures that have one.
    return backdrop || (!picture && layout.background === 'auto') ? 'coloredBars' : 'bars';
}

function ResizeEffect({preview, media}) {
    const {t} = useTranslation();
    const {formatPercent} = useFormatters();
    const {type, ratio} = classifyResizeEffect(preview.layout);
    const textName = type === 'bars' ? getBarsTextName(preview) : type;

    return (
        <>
            <Text variant="caption" color="textSecondary" aria-live="polite" testID="resize-effect">
                {t(`screenSettings.effects.${textName}`, {percent: formatPercent(ratio)})}
            </Text>
            {type === 'crop' && media && <CropButtons media={media} layout={preview.layout} />}
        </>
    );
}

/** The live preview, the rotation and the resize mode of `screen`, which has the unsaved settings. */
export function DisplaySettings({screen, onEdit, onDiscardEdit}) {
    const {t} = useTranslation();
    const [saveChanges] = useScreenUpdates();
    const showOrientationSheet = useOrientationSheet(screen.id, saveChanges);
    const screenPreview = useScreenPreview(screen);
    const formatClosed = useClosedText();
    const nowMs = useNow();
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
            <DisplayPreview {...screenPreview} note={isScreenClosed(screen, nowMs) && formatClosed(screen, nowMs)} />
            <SectionHeader title={t('screenSettings.fields.rotation')} action={orientationAction} />
            {!isOnline && (
                <Text variant="caption" color="textSecondary">
                    {t('screenSettings.orientation.unavailable')}
                </Text>
            )}
            <RotationTiles value={screen.rotation} onChange={(value) => onEdit('rotation', value)} />
            <SectionHeader title={t('screenSettings.fields.resizeMode')} />
            <ResizeModeTiles value={screen.resizeMode} onChange={(value) => onEdit('resizeMode', value)} preview={screenPreview.preview} />
            <ResizeEffect {...screenPreview} />
        </Stack>
    );
}
