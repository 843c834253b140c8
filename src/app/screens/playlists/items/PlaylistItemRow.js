import {isMediaPending} from 'core/media/mediaState';
import {faGripLines} from '@fortawesome/free-solid-svg-icons/faGripLines';
import {clampValue, getItemDurationRange, isDurationPending} from '@vitrina/contract';
import {memo, useMemo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon, NameText, Row, Stack, Text, Touchable} from 'app/components';
import {MAX_FONT_SCALE} from 'app/components/basics/Text';
import {useFormatters, useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {createUseStyles, RADII, SIZES, SPACING, TYPOGRAPHY} from 'app/theme';
import {MediaThumbnail} from 'app/screens/media/MediaThumbnail';
import {DurationStepper, useDurationInput} from './DurationStepper';
import {ItemScheduleCaption} from './ItemScheduleCaption';

// The window width, divided by the font scale, below which the stepper moves under the name.
const SINGLE_LINE_MIN_WIDTH = 350;
const LONG_PRESS_DELAY_MS = 350;
const NAME_HEIGHT = 2 * TYPOGRAPHY.bodyStrong.lineHeight;

/** Every row has the same `height`, its gap included, so that the list can scroll to any row without measuring those before it. */
export function useItemRowLayout() {
    const {width, fontScale: systemFontScale} = useWindowDimensions();
    const fontScale = clampValue(systemFontScale, 1, MAX_FONT_SCALE);
    const isStacked = width / fontScale < SINGLE_LINE_MIN_WIDTH;

    return useMemo(
        () => ({
            fontScale,
            isStacked,
            height:
                Math.ceil(NAME_HEIGHT * fontScale + (isStacked ? SIZES.touchTarget : TYPOGRAPHY.caption.lineHeight * fontScale)) +
                SPACING.xl,
        }),
        [fontScale, isStacked],
    );
}

function getCaption(t, media, isDurationInvalid) {
    if (isDurationInvalid) {
        return {color: 'error', role: 'alert', children: t('playlists.duration.range', getItemDurationRange(media))};
    }

    if (media.status === 'failed') {
        return {color: 'error', children: t('playlists.item.failed')};
    }

    const isProcessing = media.status !== 'ready' && isMediaPending(media);

    const description = media.pageCount
        ? t('media.pageCount', {count: media.pageCount})
        : t([`media.types.${media.type}`, 'common.unknownValue']);

    return {color: 'textSecondary', children: isProcessing ? t('playlists.item.processing') : description};
}

export const PlaylistItemRow = memo(function ItemRow({
    itemKey,
    mediaId,
    durationSec,
    schedule,
    invalidDurationText,
    layout,
    isReadOnly,
    isDragged,
    onDrag,
    onOpenMenu,
    onChangeDuration,
}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const media = useRecord('media', mediaId);
    const durationInput = useDurationInput({
        media,
        durationSec,
        invalidText: invalidDurationText,
        onChange: (value, invalidText) => onChangeDuration(itemKey, value, invalidText),
    });
    const captionLineCount = layout.isStacked ? 2 : 1;
    const caption =
        schedule && media?.status === 'ready' && !durationInput.isInvalid ? (
            <ItemScheduleCaption schedule={schedule} numberOfLines={captionLineCount} />
        ) : (
            media && <Text variant="caption" numberOfLines={captionLineCount} {...getCaption(t, media, durationInput.isInvalid)} />
        );

    return (
        <View style={[styles.cell, {height: layout.height}]} testID="playlist-item">
            <View style={[styles.card, isDragged && styles.dragged, isReadOnly && styles.readOnly]}>
                {/* The responder is granted with the first touch event, so even the fastest drag starts before it ends. */}
                {!isReadOnly && (
                    <View
                        aria-hidden
                        onStartShouldSetResponder={() => true}
                        onResponderGrant={onDrag}
                        testID="item-drag-handle"
                        style={styles.handle}>
                        <Icon icon={faGripLines} size={15} />
                    </View>
                )}
                <View style={[styles.content, layout.isStacked && styles.stackedContent]}>
                    <Touchable
                        accessibilityHint={t('playlists.item.optionsHint')}
                        disabled={isReadOnly}
                        onPress={() => onOpenMenu(itemKey)}
                        onLongPress={onDrag}
                        delayLongPress={LONG_PRESS_DELAY_MS}
                        testID="item-menu"
                        style={styles.summary}>
                        <MediaThumbnail media={media} size="small" badge={null} />
                        <Stack fill gap="none">
                            <NameText variant="bodyStrong" testID="item-name">
                                {media?.name ?? t('common.loading')}
                            </NameText>
                            {!layout.isStacked && caption}
                        </Stack>
                    </Touchable>
                    <Row gap="none">
                        {layout.isStacked && <Stack fill>{caption}</Stack>}
                        {isDurationPending(media) || isReadOnly ? (
                            <Text variant="captionStrong" color="textSecondary" style={styles.pendingDuration}>
                                {isDurationPending(media) || !durationSec ? t('playlists.item.fullLength') : formatDuration(durationSec)}
                            </Text>
                        ) : (
                            media && <DurationStepper media={media} input={durationInput} fontScale={layout.fontScale} />
                        )}
                    </Row>
                </View>
            </View>
        </View>
    );
});

const useStyles = createUseStyles((colors) => ({
    cell: {paddingBottom: SPACING.sm},
    card: {
        flex: 1,
        flexDirection: 'row',
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    readOnly: {paddingLeft: SPACING.md},
    dragged: {borderColor: colors.accent, boxShadow: `0 8px 20px -8px ${colors.backdrop}`, transform: [{scale: 1.02}]},
    handle: {
        width: SIZES.touchTarget,
        marginRight: -6,
        zIndex: 1,
        paddingRight: SPACING.xs,
        alignItems: 'center',
        justifyContent: 'center',
        touchAction: 'none',
    },
    content: {flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs},
    stackedContent: {flexDirection: 'column', alignItems: 'stretch', paddingVertical: SPACING.xs},
    summary: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10},
    pendingDuration: {padding: SPACING.sm},
}));
