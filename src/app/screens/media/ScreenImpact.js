import {Notice} from 'app/components';
import {formatNames, useTranslation} from 'app/i18n';
import {useRecordGetter, useRecordsGetter} from 'app/store';
import {listAffectedScreens} from 'core/media/deletionImpact';

export const MAX_NAMED_SCREEN_COUNT = 50;
const TONE_BY_REMAINING_CONTENT = {none: 'error', scheduled: 'warning'};

/** Returns `getAffectedScreens({mediaIds} | {playlistId})` for event handlers. */
export function useAffectedScreensGetter() {
    const getRecord = useRecordGetter();
    const getRecords = useRecordsGetter();

    return (deletion) =>
        listAffectedScreens(deletion, {
            screens: getRecords('screens').records,
            playlists: getRecords('playlists').records,
            getRecord,
            instant: Date.now(),
        });
}

/**
 * Names the screens that a deletion leaves with nothing to play, at all hours or at some.
 *
 * @param {{screens: AffectedScreen[]}} props
 */
export function ScreenImpact({screens}) {
    const {t} = useTranslation();

    return Object.entries(TONE_BY_REMAINING_CONTENT).map(([remainingContent, tone]) => {
        const matches = screens.filter((screen) => screen.remainingContent === remainingContent);

        return (
            matches.length > 0 && (
                <Notice
                    key={remainingContent}
                    tone={tone}
                    title={t(`mediaActions.delete.remaining.${remainingContent}`, {count: matches.length})}
                    message={formatNames(t, matches, MAX_NAMED_SCREEN_COUNT)}
                    testID={`deletion-remaining-${remainingContent}`}
                />
            )
        );
    });
}
