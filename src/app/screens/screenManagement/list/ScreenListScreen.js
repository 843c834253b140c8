import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faPlugCircleXmark} from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useCallback, useDeferredValue, useState} from 'react';
import {Button, Chip, ChipGroup, EmptyState, IconButton, List, NoSearchResults, Page, SearchField} from 'app/components';
import {useHasEmptyScope, useIsPermitted, useSelectionMode} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {GroupFilterChip} from 'app/screens/groups/GroupFilterChip';
import {useExistingGroupId} from 'app/screens/groups/groupHooks';
import {useDerivedValue, useLastUpdatedAt, useRecordIds} from 'app/store';
import {filterScreens, SCREEN_FILTERS} from 'core/screens/screenList';
import {OverrideBanners, useRunningOverrides} from '../OverrideBanners';
import {BulkActions} from './BulkActions';
import {ScreenRow} from './ScreenRow';
import {useStableRowOrder} from './useStableRowOrder';

function ListEmptyState({totalCount, hasQuery, filter, isGroupEmpty, onShowAll, onPair}) {
    const {t} = useTranslation();
    const hasEmptyScope = useHasEmptyScope();

    if (hasEmptyScope) {
        return <EmptyState icon={faTv} tone="neutral" title={t('groups.noAccess')} message={t('people.denied.hint')} />;
    }

    if (totalCount === 0) {
        return (
            <EmptyState
                icon={faTv}
                title={t('screens.list.empty.title')}
                message={t('screens.list.empty.message')}
                action={{
                    label: t('screenPairing.pair.title'),
                    icon: faPlus,
                    onPress: onPair,
                    isWrite: true,
                    permission: 'screens.pair',
                    testID: 'screens-empty-pair',
                }}
            />
        );
    }

    const stateProps = {
        group: {icon: faLayerGroup, title: t('groups.filter.noScreens'), message: t('groups.filter.noScreensHint')},
        offline: {icon: faCircleCheck, tone: 'success', title: t('screens.list.noneOffline')},
        online: {icon: faPlugCircleXmark, tone: 'error', title: t('screens.list.noneOnline')},
    }[isGroupEmpty ? 'group' : filter];

    return hasQuery ? (
        <NoSearchResults />
    ) : (
        <EmptyState
            {...stateProps}
            action={{label: t('screens.list.showAll'), variant: 'subtle', onPress: onShowAll, testID: 'screens-show-all'}}
        />
    );
}

/** @param {{filter: 'all' | 'online' | 'offline', selectedId?: string}} props `selectedId` is the screen that is open beside the list. */
export function ScreenListScreen({loadState, filter, selectedId, onFilterChange, onOpenScreen, onOpenMedia, onPair, onBack}) {
    const {t} = useTranslation();
    const canChangeScreens = useIsPermitted('screens.update');
    const {formatNumber} = useFormatters();
    const lastUpdatedAt = useLastUpdatedAt();
    const selection = useSelectionMode(useRecordIds('screens'));
    const overrides = useRunningOverrides();
    const [query, setQuery] = useState('');
    const [chosenGroupId, setGroupId] = useState();
    const groupId = useExistingGroupId(chosenGroupId);
    const deferredQuery = useDeferredValue(query);
    const {screenIds, counts, totalCount} = useDerivedValue(
        'screens',
        useCallback((screens) => filterScreens(screens, {filter, groupId, query: deferredQuery}), [filter, groupId, deferredQuery]),
    );
    const searchKey = `${filter}:${groupId}:${deferredQuery}`;
    const {rowIds, recordInteraction} = useStableRowOrder(screenIds, `${totalCount}:${searchKey}`);
    const {isSelecting, checkedIds, toggleId, startSelectingWith} = selection;

    const renderRow = useCallback(
        ({item: screenId}) => (
            <ScreenRow
                screenId={screenId}
                lastUpdatedAt={lastUpdatedAt}
                isChecked={isSelecting ? checkedIds.has(screenId) : undefined}
                isHighlighted={screenId === selectedId}
                onPress={isSelecting ? toggleId : onOpenScreen}
                onLongPress={startSelectingWith}
                onPressIn={recordInteraction}
            />
        ),
        [lastUpdatedAt, isSelecting, checkedIds, selectedId, toggleId, onOpenScreen, startSelectingWith, recordInteraction],
    );

    const modeProps = isSelecting
        ? {
              title: t('common.selectedCount', {count: selection.selectedIds.length}),
              onCancel: selection.stopSelecting,
              actions: <Button variant="link" {...selection.getSelectAllAction(rowIds, {testID: 'screens-select-all'})} />,
              footer: <BulkActions screenIds={selection.selectedIds} onDone={selection.stopSelecting} />,
          }
        : {
              title: t('screens.list.title'),
              actions: (
                  <>
                      {totalCount > 1 && canChangeScreens && (
                          <Button variant="link" label={t('common.select')} onPress={selection.startSelecting} testID="screens-select" />
                      )}
                      <IconButton
                          isWrite
                          icon={faPlus}
                          label={t('screenPairing.pair.title')}
                          onPress={onPair}
                          permission="screens.pair"
                          testID="screens-pair"
                      />
                  </>
              ),
          };

    const toolbar = totalCount > 0 && (
        <>
            <SearchField value={query} onChangeText={setQuery} placeholder={t('screens.list.search')} testID="screens-search" />
            <ChipGroup label={t('screens.list.filterLabel')}>
                {SCREEN_FILTERS.map((name) => (
                    <Chip
                        key={name}
                        label={`${t(`screens.list.filters.${name}`)} ${formatNumber(counts[name])}`}
                        selected={name === filter}
                        onPress={() => onFilterChange(name)}
                        testID={`screens-filter-${name}`}
                    />
                ))}
                <GroupFilterChip groupId={groupId} onChange={setGroupId} />
            </ChipGroup>
        </>
    );

    return (
        <Page {...modeProps} onBack={onBack} toolbar={toolbar} scrollable={false} testID="screens">
            <List
                data={rowIds}
                renderItem={renderRow}
                loadState={loadState}
                header={overrides.length > 0 && <OverrideBanners overrides={overrides} onOpenMedia={onOpenMedia} />}
                scrollResetKey={searchKey}
                onScroll={recordInteraction}
                emptyState={
                    <ListEmptyState
                        totalCount={totalCount}
                        hasQuery={deferredQuery.trim() !== ''}
                        filter={filter}
                        isGroupEmpty={counts.all === 0}
                        onShowAll={() => (counts.all === 0 ? setGroupId(undefined) : onFilterChange('all'))}
                        onPair={onPair}
                    />
                }
                testID="screens-list"
            />
        </Page>
    );
}
