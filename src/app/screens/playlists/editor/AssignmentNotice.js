import {useCallback} from 'react';
import {Notice} from 'app/components';
import {useNow} from 'app/hooks';
import {formatNames, useTranslation} from 'app/i18n';
import {useDerivedValue, useRecordGetter} from 'app/store';
import {findAssignmentEffects} from 'core/playlists/affectedPlaylists';

const MAX_EFFECT_COUNT = 5;
const MAX_NAME_COUNT = 3;

/** Says what saving the schedule and the screens of `draft` does to the other content of those screens. */
export function AssignmentNotice({draft, playlistId}) {
    const {t} = useTranslation();
    const getRecord = useRecordGetter();
    const instant = useNow();

    const effects = useDerivedValue(
        ['playlists', 'screens'],
        useCallback(() => findAssignmentEffects(draft, {playlistId, getRecord, instant}), [draft, playlistId, getRecord, instant]),
    );
    // A removal is never left out.
    const lines = effects
        .filter(({type}, index) => type === 'replaced' || index < MAX_EFFECT_COUNT)
        .map(({type, other, screens}) =>
            t(`playlists.affected.${type}`, {name: other?.name, screens: formatNames(t, screens, MAX_NAME_COUNT)}),
        );
    const omittedLines = effects.length > lines.length ? [t('playlists.affected.more', {value: effects.length - lines.length})] : [];

    return (
        effects.length > 0 && (
            <Notice
                tone={effects.every(({type}) => ['lowerPriority', 'hidesGroup'].includes(type)) ? 'info' : 'warning'}
                title={t('playlists.affected.title')}
                message={[...lines, ...omittedLines].join('\n\n')}
                testID="playlist-affected"
            />
        )
    );
}
