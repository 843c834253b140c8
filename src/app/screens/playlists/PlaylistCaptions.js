import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {computeTotalDurationSec} from '@vitrina/contract';
import {Status, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useGroupNames} from '../groups/groupHooks';
import {useInactiveReason, useScheduleText} from '../schedule/useScheduleText';

/** "4 items · 1 min 4 s" */
export function ItemsCaption({items}) {
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const isEmpty = items.length === 0;

    return (
        <Text variant="caption" color={isEmpty ? 'warningText' : 'textSecondary'}>
            {isEmpty
                ? t('playlists.noItems')
                : `${t('common.itemCount', {count: items.length})} · ${formatDuration(computeTotalDurationSec(items))}`}
        </Text>
    );
}

export function ScheduleCaption({schedule}) {
    return <Status icon={faClock} label={useScheduleText(schedule)} tone={useInactiveReason(schedule) ? 'warning' : 'neutral'} />;
}

/** "Cluj, Windows + 2 screens". `onlyScreenName` replaces the count. */
export function useAssignmentText({screenIds, groupIds, onlyScreenName, isUsedOnOtherScreens}) {
    const {t} = useTranslation();
    const screenText = screenIds.length > 0 && (onlyScreenName ?? t('common.screenCount', {count: screenIds.length}));

    return (
        [useGroupNames(groupIds), screenText].filter(Boolean).join(' + ') ||
        t(isUsedOnOtherScreens ? 'groups.otherAssignment' : 'playlists.noScreens')
    );
}
