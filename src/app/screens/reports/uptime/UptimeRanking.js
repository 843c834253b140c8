import {OptionSheet, RowGroup, SectionHeader, Stack} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {UptimeRow} from './UptimeRow';

const PREVIEW_ROW_COUNT = 10;

function UptimeSheet({title, items, onClose}) {
    return (
        <OptionSheet
            title={title}
            options={items.map((item) => ({value: item.screenId, label: item.name, item}))}
            renderRow={({item}) => <UptimeRow item={item} onSelect={onClose} />}
            testID="uptime-sheet"
        />
    );
}

/** The first of `items`, with a searchable sheet of all of them. A press on a row calls `onSelect(screenId)`. */
export function UptimeRanking({items, onSelect}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const title = items.some(({failureCount}) => failureCount > 0) ? t('reports.uptime.rankingWithFailures') : t('reports.uptime.ranking');

    async function showAllRows() {
        const screenId = await showOverlay(UptimeSheet, {title, items});

        if (screenId) {
            onSelect(screenId);
        }
    }

    const action = items.length > PREVIEW_ROW_COUNT && {
        label: t('reports.seeAll', {total: items.length}),
        onPress: showAllRows,
        testID: 'uptime-all',
    };

    return (
        <Stack testID="uptime-ranking">
            <SectionHeader title={title} action={action} />
            <RowGroup>
                {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
                    <UptimeRow key={item.screenId} item={item} onSelect={onSelect} />
                ))}
            </RowGroup>
        </Stack>
    );
}
