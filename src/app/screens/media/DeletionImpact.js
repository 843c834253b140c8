import {ListRow, Notice, RowGroup, Status, Text} from 'app/components';
import {formatNames, useTranslation} from 'app/i18n';
import {ScreenImpact} from './ScreenImpact';

const MAX_LISTED_PLAYLISTS = 20;
const MAX_NAMED_ITEM_COUNT = 10;

/** The `mediaItems` to be deleted, and the screens, signs and playlists that use them. Playlists that would become empty come first. */
export function DeletionImpact({mediaItems, playlists, screens, signs}) {
    const {t} = useTranslation();
    const sortedPlaylists = [...playlists].sort((left, right) => right.becomesEmpty - left.becomesEmpty);
    const omittedPlaylists = sortedPlaylists.slice(MAX_LISTED_PLAYLISTS);
    const omittedEmptyCount = omittedPlaylists.filter(({becomesEmpty}) => becomesEmpty).length;

    return (
        <>
            {mediaItems.length > 1 && (
                <Text variant="caption" color="textSecondary" testID="deletion-items">
                    {formatNames(t, mediaItems, MAX_NAMED_ITEM_COUNT)}
                </Text>
            )}
            <ScreenImpact screens={screens} />
            {signs.length > 0 && (
                <Notice
                    tone="warning"
                    title={t('signs.photo.usedBy', {count: signs.length})}
                    message={formatNames(t, signs, MAX_NAMED_ITEM_COUNT)}
                    testID="deletion-signs"
                />
            )}
            {playlists.length > 0 && (
                <>
                    <Text variant="bodyStrong">{t('mediaActions.delete.playlists', {count: playlists.length})}</Text>
                    <RowGroup testID="deletion-playlists">
                        {sortedPlaylists.slice(0, MAX_LISTED_PLAYLISTS).map(({id, name, becomesEmpty}) => (
                            <ListRow key={id} label={name} numberOfLines={2}>
                                {becomesEmpty && <Status tone="warning" label={t('mediaActions.delete.becomesEmpty')} />}
                            </ListRow>
                        ))}
                        {omittedPlaylists.length > 0 && (
                            <ListRow color="textSecondary" label={t('mediaActions.delete.morePlaylists', {count: omittedPlaylists.length})}>
                                {omittedEmptyCount > 0 && (
                                    <Status tone="warning" label={t('mediaActions.delete.moreEmpty', {count: omittedEmptyCount})} />
                                )}
                            </ListRow>
                        )}
                    </RowGroup>
                </>
            )}
        </>
    );
}
