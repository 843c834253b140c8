import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, IconButton, ListRow, NameText, Row, Text, Thumbnail} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {createUseStyles, SPACING} from 'app/theme';
import {FolderLocation} from './FolderLocation';

export function FolderOptionsButton({folder, onShowOptions, style}) {
    const {t} = useTranslation();

    return (
        <IconButton
            icon={faEllipsisVertical}
            size={16}
            color="textSecondary"
            label={t('mediaActions.folders.options', {name: folder.name})}
            onPress={() => onShowOptions(folder)}
            style={style}
            testID={`folder-options-${folder.id}`}
        />
    );
}

/** A folder as a card of the grid or a row of the list. Without `onShowOptions` it has no options button. */
export function FolderCell({folderId, itemCount, isGrid, showsLocation, onOpen, onShowOptions}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const folder = useRecord('folders', folderId);

    if (!folder) {
        return null;
    }

    const countText = itemCount ? t('common.itemCount', {count: itemCount}) : t('mediaActions.folders.empty');
    const location = showsLocation && <FolderLocation folderId={folder.parentId} />;
    const optionsButton = onShowOptions && (
        <FolderOptionsButton folder={folder} onShowOptions={onShowOptions} style={isGrid ? styles.cardOptions : styles.rowOptions} />
    );
    const pressProps = {
        onPress: () => onOpen(folderId),
        onLongPress: onShowOptions && (() => onShowOptions(folder)),
        testID: `folder-${folderId}`,
    };

    if (!isGrid) {
        return (
            <ListRow
                strong
                {...pressProps}
                label={folder.name}
                description={countText}
                numberOfLines={2}
                leading={
                    <Thumbnail>
                        <View style={[StyleSheet.absoluteFill, styles.rowIcon]}>
                            <Icon icon={faFolder} size={20} color="accent" />
                        </View>
                    </Thumbnail>
                }
                actions={optionsButton}
                chevron={optionsButton ? 'none' : 'right'}>
                {location}
            </ListRow>
        );
    }

    return (
        <View>
            <Card {...pressProps} padded={false} style={[styles.card, optionsButton && styles.cardWithOptions]}>
                <Row gap="sm">
                    <Icon icon={faFolder} size={20} color="accent" />
                    <View style={styles.texts}>
                        <NameText variant="bodyStrong">{folder.name}</NameText>
                        <Text variant="caption" color="textSecondary" numberOfLines={1}>
                            {countText}
                        </Text>
                    </View>
                </Row>
                {location}
            </Card>
            {optionsButton}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    card: {paddingHorizontal: SPACING.md, paddingVertical: 10},
    cardWithOptions: {paddingRight: SPACING.xl},
    cardOptions: {position: 'absolute', right: 0, height: '100%', alignItems: 'flex-end', paddingRight: SPACING.sm},
    rowOptions: {marginRight: -SPACING.sm},
    texts: {flex: 1},
    rowIcon: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSubtle},
}));
