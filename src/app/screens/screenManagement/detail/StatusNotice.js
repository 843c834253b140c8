import {faPlugCircleXmark} from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import {Notice} from 'app/components';
import {useNow} from 'app/hooks';
import {formatNames, useFormatters, useTranslation} from 'app/i18n';
import {useRecordsById} from 'app/store';
import {getPlaybackProblem, groupFailures} from 'core/screens/playback';

const MAX_NAMED_FILE_COUNT = 3;

function OfflineNotice({lastSeenAt}) {
    const {t} = useTranslation();
    const {formatTimestamp} = useFormatters();
    const time = formatTimestamp(lastSeenAt, useNow());

    return (
        <Notice
            tone="warning"
            icon={faPlugCircleXmark}
            title={t('screens.offline.since', {time})}
            message={t('screens.offline.checklist')}
            testID="screen-offline"
        />
    );
}

/** A paragraph for each reason: the files, what went wrong and what to do. */
function PlaybackNotice({playback, problem}) {
    const {t} = useTranslation();
    const failedMedia = useRecordsById('media', playback.failedMediaIds);
    const groups = groupFailures(playback);

    const paragraphs = groups.map(({reason, mediaIds}) => {
        const mediaItems = failedMedia.filter(({id}) => mediaIds.includes(id));
        const names = formatNames(t, mediaItems, MAX_NAMED_FILE_COUNT) || t('screens.playback.fileCount', {count: mediaIds.length});

        return t([`screens.playback.reasons.${reason}.message`, 'screens.playback.reasons.unknown.message'], {names});
    });
    const needsStorageParagraph = playback.isStorageFull && groups.every(({reason}) => reason !== 'storage_full');

    return (
        <Notice
            tone="warning"
            title={t(`screens.playback.problems.${problem}`)}
            message={(needsStorageParagraph ? [...paragraphs, t('screens.playback.storageFullMessage')] : paragraphs).join('\n\n')}
            testID="playback-problem"
        />
    );
}

/** At most one notice, which explains the status above it. */
export function StatusNotice({screen}) {
    const {t} = useTranslation();
    const problem = getPlaybackProblem(screen);

    if (screen.status === 'offline') {
        return <OfflineNotice lastSeenAt={screen.lastSeenAt} />;
    }

    if (problem) {
        return <PlaybackNotice playback={screen.playback} problem={problem} />;
    }

    return screen.playback?.isRotationPending && <Notice message={t('screens.playback.rotationPending')} testID="rotation-pending" />;
}
