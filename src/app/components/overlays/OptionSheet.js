import {Fragment, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'app/i18n';
import {createOptionSearch} from 'core/primitives/createOptionSearch';
import {SearchField} from '../controls/SearchField';
import {NoSearchResults} from '../feedback/EmptyState';
import {List} from '../layout/List';
import {Sheet} from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function getOptionKey(option) {
    return String(option.value);
}

function useMatchingOptions(options, query) {
    const hasQuery = query.trim() !== '';
    // Built at the first keystroke, so that opening the picker does no work per option.
    const searchOptions = useMemo(() => (hasQuery ? createOptionSearch(options) : null), [hasQuery, options]);

    return useMemo(() => searchOptions?.(query) ?? options, [options, query, searchOptions]);
}

/** The sheet of both pickers: as high as a few options, or tall, virtualized and searchable for many. */
export function OptionSheet({options, renderRow, renderSummary, shortcuts, searchPlaceholder, emptyState, ...sheetProps}) {
    const {t} = useTranslation();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query);
    const matchingOptions = useMatchingOptions(options, deferredQuery);
    const summary = options.length > 0 && renderSummary?.(matchingOptions);

    if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH && query === '') {
        return (
            <Sheet
                testID="picker"
                {...sheetProps}
                padded={false}
                toolbar={
                    (shortcuts || summary) && (
                        <>
                            {shortcuts}
                            {summary}
                        </>
                    )
                }>
                {options.length === 0 && emptyState}
                {options.map((option) => (
                    <Fragment key={getOptionKey(option)}>{renderRow(option)}</Fragment>
                ))}
            </Sheet>
        );
    }

    const toolbar = (
        <>
            <SearchField
                value={query}
                onChangeText={setQuery}
                placeholder={searchPlaceholder ?? t('common.search')}
                testID="picker-search"
            />
            {shortcuts}
            {summary}
        </>
    );

    return (
        <Sheet testID="picker" {...sheetProps} tall toolbar={toolbar}>
            <List
                variant="edgeToEdge"
                data={matchingOptions}
                keyExtractor={getOptionKey}
                renderItem={({item}) => renderRow(item)}
                scrollResetKey={deferredQuery}
                emptyState={<NoSearchResults />}
            />
        </Sheet>
    );
}
