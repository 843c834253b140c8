import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useCallback} from 'react';
import {CardSegment, ChipGroup, DayHeading, EmptyState, List, Page, SectionHeader} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {GroupFilterChip} from 'app/screens/groups/GroupFilterChip';
import {useHasGroups} from 'app/screens/groups/groupHooks';
import {useRecord} from 'app/store';
import {AlertMailOffer} from './AlertMailOffer';
import {AlertRow} from './AlertRow';

function AlertSegment({row: {id, isFirst, isLast}, onOpen}) {
    const {formatTime} = useFormatters();
    const alert = useRecord('alerts', id);

    return (
        <CardSegment isFirst={isFirst} isLast={isLast}>
            {alert && <AlertRow alert={alert} timeText={formatTime(alert.createdAt)} onOpen={onOpen} />}
        </CardSegment>
    );
}

function GroupEmptyState({loadState: {hasMore, loadMore}}) {
    const {t} = useTranslation();

    return (
        <EmptyState
            icon={faCheck}
            tone="success"
            title={hasMore ? t('groups.filter.noRecentAlerts') : t('groups.filter.noAlerts')}
            action={hasMore && {label: t('groups.filter.olderAlerts'), variant: 'subtle', onPress: loadMore, testID: 'alerts-load-older'}}
        />
    );
}

function getRowType(row) {
    return row.type;
}

/** @param {{rows: object[], unreadCount: number, loadState: object, mailOffer: ?object}} props `rows` comes from `groupRecordsByDay`. */
export function AlertsScreen({rows, unreadCount, groupId, loadState, mailOffer, onChangeGroup, onOpenAlert, onMarkAllRead, onBack}) {
    const {t} = useTranslation();
    const hasFilter = useHasGroups();

    const renderRow = useCallback(
        ({item}) => (item.type === 'day' ? <DayHeading dayMs={item.dayMs} /> : <AlertSegment row={item} onOpen={onOpenAlert} />),
        [onOpenAlert],
    );

    // A group can have unread alerts in pages that are not loaded.
    const isReadStateKnown = unreadCount > 0 || !groupId || !loadState.hasMore;
    const summary = rows.length > 0 && isReadStateKnown && (
        <SectionHeader
            title={unreadCount > 0 ? t('alerts.unreadCount', {count: unreadCount}) : t('alerts.allRead')}
            action={unreadCount > 0 && {label: t('alerts.markAllRead'), isWrite: true, onPress: onMarkAllRead, testID: 'mark-all-read'}}
            testID="alerts-summary"
        />
    );

    const toolbar = hasFilter ? (
        <>
            <ChipGroup label={t('groups.filter.title')}>
                <GroupFilterChip groupId={groupId} onChange={onChangeGroup} />
            </ChipGroup>
            {summary}
        </>
    ) : (
        summary
    );

    return (
        <Page title={t('alerts.title')} onBack={onBack} toolbar={toolbar} scrollable={false} testID="alerts">
            <List
                variant="plain"
                data={rows}
                renderItem={renderRow}
                scrollResetKey={groupId}
                getItemType={getRowType}
                loadState={loadState}
                header={mailOffer && <AlertMailOffer {...mailOffer} />}
                skeleton="iconRows"
                onEndReached={loadState.loadMore}
                onEndReachedThreshold={2}
                emptyState={
                    groupId ? (
                        <GroupEmptyState loadState={loadState} />
                    ) : (
                        <EmptyState icon={faCheck} tone="success" title={t('alerts.empty.title')} message={t('alerts.empty.message')} />
                    )
                }
                testID="alerts-list"
            />
        </Page>
    );
}
