import {useState} from 'react';
import {Button, RadioRow, RowGroup, Sheet, Stack, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useRecord, useRecordGetter} from 'app/store';
import {resolveDuration} from 'core/playlists/draftItems';
import {useScheduleText} from 'app/screens/schedule/useScheduleText';
import {useOtherUserName} from './useOtherUserName';

const SIDES = ['local', 'remote'];
const MAX_ORDER_NAME_COUNT = 5;

function NameOption({conflict, side, ...rowProps}) {
    return <RadioRow {...rowProps} label={conflict[side]} />;
}

function ScheduleOption({conflict, side, ...rowProps}) {
    return <RadioRow {...rowProps} label={useScheduleText(conflict[side])} />;
}

/** Lists the items at the indexes where the two orders differ, one per line. */
function OrderOption({conflict, side, ...rowProps}) {
    const getRecord = useRecordGetter();
    const lines = conflict[side]
        .map(({mediaId}, index) => `${index + 1}. ${getRecord('media', mediaId)?.name ?? '…'}`)
        .filter((_, index) => conflict.local[index].key !== conflict.remote[index].key);
    const visibleLines = lines.length > MAX_ORDER_NAME_COUNT ? [...lines.slice(0, MAX_ORDER_NAME_COUNT), '…'] : lines;

    return <RadioRow {...rowProps} label={visibleLines.join('\n')} />;
}

function ItemOption({conflict, side, ...rowProps}) {
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const item = conflict[side];
    const media = useRecord('media', item?.mediaId);
    const scheduleText = useScheduleText(item?.schedule);
    const showsSchedule = item && SIDES.some((name) => conflict[name]?.schedule);

    return (
        <RadioRow
            {...rowProps}
            description={showsSchedule && scheduleText}
            label={item ? formatDuration(resolveDuration(item.durationSec, media)) : t('playlists.conflict.removed')}
        />
    );
}

const OPTION_COMPONENTS = {name: NameOption, schedule: ScheduleOption, order: OrderOption, item: ItemOption};

function ConflictChoice({conflict, selectedSide, onSelect}) {
    const {t} = useTranslation();
    const media = useRecord('media', (conflict.local ?? conflict.remote).mediaId);
    const Option = OPTION_COMPONENTS[conflict.type];
    const title = t(`playlists.conflict.parts.${conflict.type}`, {name: media?.name});

    return (
        <Stack gap="sm">
            <Text variant="bodyStrong" headingLevel={3}>
                {title}
            </Text>
            <RowGroup role="radiogroup" aria-label={title}>
                {SIDES.map((side) => (
                    <Option
                        key={side}
                        conflict={conflict}
                        side={side}
                        overline={t(`playlists.conflict.sides.${side}`)}
                        checked={side === selectedSide}
                        onPress={() => onSelect(side)}
                        testID={`conflict-${conflict.key}-${side}`}
                    />
                ))}
            </RowGroup>
        </Stack>
    );
}

/** Shows both values of each of `conflicts`, and closes with `[{conflict, side}]`. With `isSave`, its button is Save. */
export function ConflictSheet({playlistId, conflicts, isSave, onClose}) {
    const {t} = useTranslation();
    const userName = useOtherUserName(playlistId);
    const [sideByKey, setSideByKey] = useState({});
    const choices = conflicts.map((conflict) => ({conflict, side: sideByKey[conflict.key]}));

    const footer = (
        <Button
            label={isSave ? t('common.save') : t('common.done')}
            isWrite={isSave}
            disabled={choices.some(({side}) => !side)}
            onPress={() => onClose(choices)}
            testID="conflict-confirm"
        />
    );

    return (
        <Sheet
            title={t('playlists.conflict.resolve')}
            subtitle={userName ? t('activity.conflict.subtitle', {name: userName}) : t('playlists.conflict.subtitle')}
            footer={footer}
            testID="conflict-sheet">
            {conflicts.length > 1 && (
                <RowGroup role="radiogroup" aria-label={t('playlists.conflict.resolve')}>
                    {SIDES.map((side) => (
                        <RadioRow
                            key={side}
                            label={t(`playlists.conflict.all.${side}`)}
                            checked={choices.every((choice) => choice.side === side)}
                            onPress={() => setSideByKey(Object.fromEntries(conflicts.map(({key}) => [key, side])))}
                            testID={`conflict-all-${side}`}
                        />
                    ))}
                </RowGroup>
            )}
            {choices.map(({conflict, side}) => (
                <ConflictChoice
                    key={conflict.key}
                    conflict={conflict}
                    selectedSide={side}
                    onSelect={(selectedSide) => setSideByKey({...sideByKey, [conflict.key]: selectedSide})}
                />
            ))}
        </Sheet>
    );
}
