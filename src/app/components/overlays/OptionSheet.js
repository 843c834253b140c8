import {createSearchMatcher, normalizeSearchText} from '@vitrina/contract';
import {Fragment, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'app/i18n';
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
    const searchTexts = useMemo(
        () => (hasQuery ? options.map(({label, searchText = ''}) => normalizeSearchText(`${label} ${searchText}`)) : null),
        [hasQuery, options],
    );

    return useMemo(() => {
        const matchesQuery = createSearchMatcher(query);

        return searchTexts ? options.filter((_, index) => matchesQuery(searchTexts[index])) : options;
    }, [options, query, searchTexts]);
}

/** The sheet of both pickers: as high as a few options, or tall, virtualized and searchable for many. */
export function OptionSheet({options, renderRow, renderSummary, searchPlaceholder, emptyState, ...sheetProps}) {
    const {t} = useTranslation();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query);
    const matchingOptions = useMatchingOptions(options, deferredQuery);
    const summary = options.length > 0 && renderSummary?.(matchingOptions);

    if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH && query === '') {
        return (
            <Sheet testID="picker" {...sheetProps} padded={false} toolbar={summary}>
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
