import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {ListRow, Notice, RowGroup, Status, Text} from 'app/components';
import {formatNames, useTranslation} from 'app/i18n';

const MAX_LISTED_PLAYLISTS = 20;
const MAX_LISTED_SCREENS = 5;

/** The screens that show the items to be deleted, and the playlists that have them. Playlists that would become empty come first. */
export function DeletionImpact({playlists, screens}) {
    const {t} = useTranslation();
    const sortedPlaylists = [...playlists].sort((left, right) => right.becomesEmpty - left.becomesEmpty);
    const omittedPlaylists = sortedPlaylists.slice(MAX_LISTED_PLAYLISTS);
    const omittedEmptyCount = omittedPlaylists.filter(({becomesEmpty}) => becomesEmpty).length;

    return (
        <>
            {screens.length > 0 && (
                <Notice
                    tone="warning"
                    icon={faTv}
                    title={t('media.detail.onScreens', {count: screens.length})}
                    message={formatNames(t, screens, MAX_LISTED_SCREENS)}
                    testID="deletion-screens"
                />
            )}
            {playlists.length > 0 && (
                <>
                    <Text variant="bodyStrong">{t('media.delete.playlists', {count: playlists.length})}</Text>
                    <RowGroup testID="deletion-playlists">
                        {sortedPlaylists.slice(0, MAX_LISTED_PLAYLISTS).map(({id, name, becomesEmpty}) => (
                            <ListRow key={id} label={name} numberOfLines={2}>
                                {becomesEmpty && <Status tone="warning" label={t('media.delete.becomesEmpty')} />}
                            </ListRow>
                        ))}
                        {omittedPlaylists.length > 0 && (
                            <ListRow color="textSecondary" label={t('media.delete.morePlaylists', {count: omittedPlaylists.length})}>
                                {omittedEmptyCount > 0 && (
                                    <Status tone="warning" label={t('media.delete.moreEmpty', {count: omittedEmptyCount})} />
                                )}
                            </ListRow>
                        )}
                    </RowGroup>
                </>
            )}
        </>
    );
}
