import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useOverlays} from 'app/hooks';
import {formatNames, useTranslation} from 'app/i18n';
import {useRecordGetter} from 'app/store';
import {findHidingMembers} from 'core/groups/groupPlaylists';

const MAX_NAME_COUNT = 3;

/**
 * Returns `offerClearing({playlistId, name, memberIds})`, for an unscheduled playlist that those screens are about to get through a group.
 * It asks only when some have an everyday playlist of their own. Resolves to `clearedPlaylistIds`, or to undefined when it is dismissed.
 */
export function useClearingOffer() {
    const {t} = useTranslation();
    const {showActionSheet} = useOverlays();
    const getRecord = useRecordGetter();

    return async function offerClearing({playlistId, name, memberIds}) {
        const members = memberIds.flatMap((id) => getRecord('screens', id) ?? []);
        const {screens, playlists} = findHidingMembers(members, playlistId, getRecord);
        const count = screens.length;

        if (count === 0) {
            return [];
        }

        const choice = await showActionSheet({
            title: t('groups.clear.title', {count}),
            subtitle: formatNames(t, screens, MAX_NAME_COUNT),
            actions: [
                {
                    value: 'clear',
                    icon: faLayerGroup,
                    label: t('groups.clear.confirm', {name}),
                    description: t('groups.clear.confirmHint', {names: formatNames(t, playlists, MAX_NAME_COUNT)}),
                    isWrite: true,
                },
                {
                    value: 'keep',
                    icon: faTv,
                    label: t('groups.clear.keep'),
                    description: t('groups.clear.keepHint', {count, name}),
                    isWrite: true,
                },
            ],
        });

        return {clear: playlists.map(({id}) => id), keep: []}[choice];
    };
}
