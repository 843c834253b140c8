import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CheckMark, ListRow, NameText, Row, Status, Text, Touchable} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {getMediaState} from 'core/media/mediaState';
import {MediaThumbnail} from '../MediaThumbnail';
import {useMediaStateLabel} from '../useMediaStateLabel';
import {FolderLocation} from './FolderLocation';

function MediaTile({media, checked, highlighted, showsSize, children, ...touchableProps}) {
    const styles = useStyles();
    const {formatBytes} = useFormatters();

    return (
        <Touchable {...touchableProps} aria-current={highlighted}>
            <MediaThumbnail media={media} size="fill">
                {(highlighted || checked) && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
                {checked !== undefined && <CheckMark checked={checked} style={styles.mark} />}
            </MediaThumbnail>
            <Row gap="sm" align="flex-start" justify="space-between" style={styles.caption}>
                <NameText variant="caption">{media.name}</NameText>
                {showsSize && (
                    <Text variant="captionStrong" style={styles.size}>
                        {formatBytes(media.sizeBytes)}
                    </Text>
                )}
            </Row>
            {children}
        </Touchable>
    );
}

function MediaRow({media, checked, children, ...rowProps}) {
    const {t} = useTranslation();
    const {formatBytes, formatDate} = useFormatters();
    const getStateLabel = useMediaStateLabel();
    const state = getMediaState(media);
    const properties = [
        t([`media.types.${media.type}`, 'common.unknownValue']),
        media.sizeBytes > 0 && formatBytes(media.sizeBytes),
        formatDate(media.uploadedAt),
    ];

    return (
        <ListRow
            strong
            {...rowProps}
            label={media.name}
            description={properties.filter(Boolean).join(' · ')}
            numberOfLines={2}
            leading={<MediaThumbnail media={media} />}
            trailing={checked !== undefined && <CheckMark checked={checked} />}
            chevron="none">
            {state !== 'ready' && <Status label={getStateLabel(media)} tone={state === 'failed' ? 'error' : 'info'} />}
            {children}
        </ListRow>
    );
}

/**
 * A media item as a tile of the grid or a row of the list. It subscribes to its own record. With `checked` it is a checkbox.
 *
 * @param {{checked?: boolean, onPress: (id: string) => void, onLongPress?: (id: string) => void}} props
 */
export const MediaCell = memo(function SubscribedMediaCell({
    mediaId,
    isGrid,
    checked,
    highlighted,
    showsLocation,
    showsSize,
    onPress,
    onLongPress,
}) {
    const media = useRecord('media', mediaId);

    if (!media) {
        return null;
    }

    const cellProps = {
        ...(checked !== undefined && {role: 'checkbox', 'aria-checked': checked}),
        checked,
        media,
        highlighted,
        onPress: () => onPress(mediaId),
        onLongPress: onLongPress && (() => onLongPress(mediaId)),
        testID: `media-item-${mediaId}`,
        children: showsLocation && <FolderLocation folderId={media.folderId} />,
    };

    return isGrid ? <MediaTile {...cellProps} showsSize={showsSize} /> : <MediaRow {...cellProps} />;
});

const useStyles = createUseStyles((colors) => ({
    outline: {borderWidth: 3, borderColor: colors.accent, borderRadius: RADII.thumbnail, boxShadow: `inset 0 0 0 2px ${colors.surface}`},
    mark: {position: 'absolute', top: SPACING.sm, right: SPACING.sm, boxShadow: `0 0 0 1.5px ${colors.surface}`},
    caption: {paddingTop: SPACING.xs},
    size: {flexShrink: 0},
}));
