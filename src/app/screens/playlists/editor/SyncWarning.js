import {useCallback} from 'react';
import {Text} from 'app/components';
import {formatNames, useFormatters, useTranslation} from 'app/i18n';
import {useDerivedValue, useRecordGetter} from 'app/store';
import {findSyncPeers} from 'core/screens/loopComparison';

const MAX_NAME_COUNT = 2;

/** Warns when `durationSec`, the unsaved duration of the playlist, takes its screens out of step with others. */
export function SyncWarning({playlistId, durationSec}) {
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const getRecord = useRecordGetter();

    const {peers, storedDurationSec} = useDerivedValue(
        ['screens', 'playlists'],
        useCallback((screens) => findSyncPeers({screens, playlistId, getRecord}), [playlistId, getRecord]),
    );

    return (
        peers.length > 0 &&
        durationSec !== storedDurationSec && (
            <Text variant="caption" color="warningText" align="center" aria-live="polite" testID="playlist-sync-warning">
                {t('playlists.editor.outOfStep', {
                    names: formatNames(t, peers, MAX_NAME_COUNT),
                    duration: formatDuration(storedDurationSec),
                })}
            </Text>
        )
    );
}
