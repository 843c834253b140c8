import {countRangeDays, reportQuerySchema} from '@vitrina/contract';
import {useState} from 'react';
import {Button, Chip, ChipGroup, DateTimeRow, Field, RowGroup, Sheet} from 'app/components';
import {getFieldErrors, useTranslation} from 'app/i18n';
import {RANGE_PRESETS} from 'core/reports/reportRange';

/** Closes with a RangeSelection. */
export function RangeSheet({selectedPreset, initialRange, onClose}) {
    const {t} = useTranslation();
    const [range, setRange] = useState(initialRange);
    const [error] = Object.values(getFieldErrors(t, reportQuerySchema.safeParse(range)));

    return (
        <Sheet
            title={t('reports.range.title')}
            testID="range-sheet"
            footer={
                <Button label={t('reports.range.apply')} disabled={Boolean(error)} onPress={() => onClose(range)} testID="range-apply" />
            }>
            <ChipGroup label={t('reports.range.title')}>
                {RANGE_PRESETS.map((preset) => (
                    <Chip
                        key={preset}
                        label={t(`reports.range.presets.${preset}`)}
                        selected={preset === selectedPreset && range === initialRange}
                        onPress={() => onClose({preset})}
                        testID={`range-${preset}`}
                    />
                ))}
            </ChipGroup>
            <Field
                label={t('reports.range.custom')}
                hint={t('reports.range.dayCount', {count: countRangeDays(range.from, range.to)})}
                error={error}
                testID="range">
                <RowGroup>
                    {['from', 'to'].map((field) => (
                        <DateTimeRow
                            key={field}
                            mode="date"
                            label={t(`reports.range.${field}`)}
                            value={range[field]}
                            onChange={(date) => setRange((currentRange) => ({...currentRange, [field]: date}))}
                            testID={`range-${field}`}
                        />
                    ))}
                </RowGroup>
            </Field>
        </Sheet>
    );
}
