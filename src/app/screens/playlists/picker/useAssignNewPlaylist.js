import {Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {describeBlockedScreens} from 'app/screens/screenManagement/screenText';
import {useChoiceToast} from 'app/screens/screenManagement/usePlaylistChoice';
import {useScreenPicker} from 'app/screens/screenManagement/useScreenPicker';
import {useScreenUpdates} from 'app/screens/screenManagement/useScreenUpdates';
import {useRecordsGetter} from 'app/store';

/** Returns `createAssignAction(playlist)`: the action of a toast that puts a new playlist on screens, or false when the account has none. */
export function useAssignNewPlaylist() {
    const {t} = useTranslation();
    const [saveChanges] = useScreenUpdates();
    const pickScreens = useScreenPicker();
    const showChoiceToast = useChoiceToast();
    const getRecords = useRecordsGetter();

    async function assignPlaylist({id: playlistId, name}) {
        const screens = getRecords('screens').records;
        const screenIds = await pickScreens({
            title: t('playlists.assign.title'),
            subtitle: name,
            selectedValues: screens.length === 1 ? [screens[0].id] : [],
            confirmLabel: t('playlists.assign.label'),
            allowsEmpty: false,
            isWrite: true,
            footer: (
                <Text variant="caption" color="textSecondary">
                    {t('playlists.assign.unscheduledHint')}
                </Text>
            ),
        });

        function reportResult({changedScreens, undoAction}) {
            const sentences = [t('screens.bulk.updated', {count: changedScreens.length}), ...describeBlockedScreens(t, changedScreens)];

            showChoiceToast({screenIds, playlistId, message: sentences.join(' '), undoAction});
        }

        if (screenIds) {
            await saveChanges(screenIds, {playlistId}, reportResult);
        }
    }

    return function createAssignAction(playlist) {
        const {records, isLoaded} = getRecords('screens');

        return (
            (!isLoaded || records.length > 0) && {
                label: t('playlists.addTo.putOnScreen'),
                isWrite: true,
                onPress: () => assignPlaylist(playlist),
            }
        );
    };
}
