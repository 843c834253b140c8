import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {useState} from 'react';
import {CardSegment, DayHeading, EmptyState, List, Notice, Page} from 'app/components';
import {useOverlays, useUndoEntry} from 'app/hooks';
import {getErrorMessage, useTranslation} from 'app/i18n';
import {useActivityFeed} from 'app/store';
import {groupRecordsByDay} from 'core/primitives/dayRows';
import {MAX_UNCONFIRMED_SCREEN_COUNT} from 'core/screens/replacedValues';
import {ActivityFilters} from './ActivityFilters';
import {ActivityRow} from './ActivityRow';
import {describeEntry} from './entryTexts';
import {useActivityUsers} from './useActivityUsers';

const getRowType = (row) => row.type;

/** Returns `[confirmAndUndo, undoingId]`. An entry of many screens asks first, like the change that it reverses. */
function useEntryUndo(onSettled) {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const undoEntry = useUndoEntry();
    const [undoingId, setUndoingId] = useState(null);

    function confirmUndo(entry) {
        const {title, detail} = describeEntry(t, entry);

        return confirm({
            title: t('activity.undo.question', {count: entry.targetCounts.screens}),
            message: [title, detail, t('activity.undo.keepsLater')].filter(Boolean).join('\n'),
            confirmLabel: t('common.undo'),
            isWrite: true,
        });
    }

    async function confirmAndUndo(entry) {
        if ((entry.targetCounts.screens ?? 0) <= MAX_UNCONFIRMED_SCREEN_COUNT || (await confirmUndo(entry))) {
            setUndoingId(entry.id);
            await undoEntry(entry.id);
            await onSettled();
            setUndoingId(null);
        }
    }

    return [confirmAndUndo, undoingId];
}

/** @param {{query: {screenId?: string, userId?: string}, onChangeFilters: (changes: object) => void}} props */
export function ActivityScreen({query, onChangeFilters, onBack}) {
    const {t} = useTranslation();
    const feed = useActivityFeed(query);
    const users = useActivityUsers(feed.hasData);
    const [confirmAndUndo, undoingId] = useEntryUndo(feed.reloadData);
    const entryById = new Map(feed.items.map((entry) => [entry.id, entry]));
    const isFiltered = Boolean(query.screenId || query.userId);

    const renderRow = ({item: {type, id, dayMs, isFirst, isLast}}) =>
        type === 'day' ? (
            <DayHeading dayMs={dayMs} />
        ) : (
            <CardSegment isFirst={isFirst} isLast={isLast}>
                <ActivityRow entry={entryById.get(id)} isUndoing={id === undoingId} onUndo={confirmAndUndo} />
            </CardSegment>
        );

    const toolbar = (
        <>
            {(isFiltered || feed.items.length > 0) && <ActivityFilters query={query} users={users} onChange={onChangeFilters} />}
            {feed.hasData && feed.error && (
                <Notice
                    tone="warning"
                    message={getErrorMessage(t, feed.error)}
                    action={{label: t('common.retry'), onPress: feed.refreshData, testID: 'retry'}}
                />
            )}
        </>
    );

    return (
        <Page title={t('activity.title')} onBack={onBack} toolbar={toolbar} scrollable={false} testID="activity">
            <List
                variant="plain"
                data={groupRecordsByDay(feed.items)}
                renderItem={renderRow}
                getItemType={getRowType}
                loadState={feed}
                skeleton="iconRows"
                scrollResetKey={`${query.screenId} ${query.userId}`}
                maintainVisibleContentPosition={{disabled: true}}
                onEndReached={feed.loadMore}
                onEndReachedThreshold={2}
                emptyState={
                    <EmptyState
                        icon={faClockRotateLeft}
                        title={t('activity.empty.title')}
                        message={isFiltered ? t('activity.empty.filtered') : t('activity.empty.message')}
                    />
                }
                testID="activity-list"
            />
        </Page>
    );
}
