import {Notice, Stack} from 'app/components';
import {formatNames, useTranslation} from 'app/i18n';
import {useRecordGetter, useRecordsGetter} from 'app/store';
import {listAffectedScreens} from 'core/media/deletionImpact';

const MAX_NAMED_SCREEN_COUNT = 50;
const TONE_BY_REMAINING_CONTENT = {none: 'error', scheduled: 'warning', other: 'info'};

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
 * Names each screen that a deletion affects once. Those that it leaves with nothing to play, at all hours or at some, come first.
 *
 * @param {{screens: AffectedScreen[]}} props
 */
export function ScreenImpact({screens}) {
    const {t} = useTranslation();

    function renderGroup([remainingContent, tone]) {
        const matches = screens.filter((screen) => screen.remainingContent === remainingContent);
        const count = matches.length;
        const hasNoWarning = remainingContent === 'other' && count === screens.length;

        return (
            count > 0 && (
                <Notice
                    key={remainingContent}
                    tone={tone}
                    title={t(hasNoWarning ? 'mediaActions.delete.screens' : `mediaActions.delete.remaining.${remainingContent}`, {count})}
                    message={formatNames(t, matches, MAX_NAMED_SCREEN_COUNT)}
                    testID={`deletion-remaining-${remainingContent}`}
                />
            )
        );
    }

    return screens.length > 0 && <Stack testID="deletion-screens">{Object.entries(TONE_BY_REMAINING_CONTENT).map(renderGroup)}</Stack>;
}
