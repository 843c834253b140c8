import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {ListRow, OptionSheet, ProgressBar, RowGroup, SectionHeader, Stack, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {DimensionThumbnail} from './reportDimensions';

const PREVIEW_ROW_COUNT = 5;

function RankingRow({dimension, row, maxPlays, onSelect}) {
    const {t} = useTranslation();
    const {formatNumber, formatDuration} = useFormatters();
    const id = row[dimension.idField];
    const details = [
        row.deleted && t(`reports.${dimension.name}.deleted`),
        formatDuration(row.secondsPlayed),
        row.replacedPlays && t('reports.versions.earlierPlays', {plays: t('reports.playCount', {count: row.replacedPlays})}),
    ].filter(Boolean);

    return (
        <ListRow
            strong
            label={row.name}
            numberOfLines={2}
            value={formatNumber(row.plays)}
            leading={<DimensionThumbnail dimension={dimension} id={id} isDeleted={row.deleted} />}
            chevron="none"
            accessibilityHint={t(`reports.${dimension.name}.filter`)}
            onPress={() => onSelect(id)}
            testID={`report-row-${id}`}>
            <View aria-hidden>
                <ProgressBar label={row.name} ratio={row.plays / maxPlays} height={4} />
            </View>
            <Text variant="caption" color="textSecondary">
                {details.join(' · ')}
            </Text>
        </ListRow>
    );
}

function RankingSheet({dimension, rows, subtitle, onClose}) {
    const {t} = useTranslation();
    const options = useMemo(() => rows.map((row) => ({value: row[dimension.idField], label: row.name, row})), [dimension, rows]);

    return (
        <OptionSheet
            title={t(`reports.${dimension.name}.ranking`)}
            subtitle={subtitle}
            options={options}
            renderRow={({row}) => <RankingRow dimension={dimension} row={row} maxPlays={rows[0].plays} onSelect={onClose} />}
            testID="ranking-sheet"
        />
    );
}

/** The most played rows of `dimension`, with a searchable sheet of all of them. A press on a row calls `onSelect(id)`. */
export const Ranking = memo(function MemoizedRanking({dimension, onSelect, summary, rangeText, fill}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const rows = summary[dimension.summaryField];

    async function showAllRows() {
        const id = await showOverlay(RankingSheet, {dimension, rows, subtitle: rangeText});

        if (id) {
            onSelect(id);
        }
    }

    const action = rows.length > PREVIEW_ROW_COUNT && {
        label: t('reports.seeAll', {total: rows.length}),
        onPress: showAllRows,
        testID: `report-all-${dimension.name}`,
    };

    return (
        <Stack fill={fill} testID={`report-ranking-${dimension.name}`}>
            <SectionHeader title={t(`reports.${dimension.name}.ranking`)} action={action} />
            <RowGroup>
                {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
                    <RankingRow key={row[dimension.idField]} dimension={dimension} row={row} maxPlays={rows[0].plays} onSelect={onSelect} />
                ))}
            </RowGroup>
        </Stack>
    );
});
