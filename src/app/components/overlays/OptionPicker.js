import {useCheckedIds} from 'app/hooks/useCheckedIds';
import {useTranslation} from 'app/i18n';
import {SectionHeader} from '../basics/SectionHeader';
import {Button} from '../controls/Button';
import {CheckboxRow, RadioRow} from '../rows/ChoiceRows';
import {OptionSheet} from './OptionSheet';

/**
 * Both pickers also take Sheet's props. A row's testID is `option-<value>`.
 *
 * @typedef {object} PickerProps
 * @property {Array<{value: *, label: string, description?: string, searchText?: string, disabled?: boolean}>} options The search covers
 *     `label` and `searchText`.
 * @property {(option: object) => object} [getRowProps] Further ListRow props, such as `leading` and `children`. Runs for visible rows only.
 * @property {string} [searchPlaceholder]
 * @property {object} [emptyState] Shown when there are no options.
 */

function buildRowProps(option, getRowProps) {
    const {value, label, description, disabled} = option;
    const rowProps = getRowProps?.(option);

    return {label, description, disabled, strong: Boolean(rowProps?.leading), numberOfLines: 2, testID: `option-${value}`, ...rowProps};
}

/**
 * Closes with the `value` of the option that is pressed.
 *
 * @param {PickerProps & {selectedValue?: *}} props
 */
export function OptionPicker({selectedValue, getRowProps, onClose, ...sheetProps}) {
    function renderRow(option) {
        return (
            <RadioRow
                {...buildRowProps(option, getRowProps)}
                checked={option.value === selectedValue}
                onPress={() => onClose(option.value)}
            />
        );
    }

    return <OptionSheet {...sheetProps} renderRow={renderRow} />;
}

/**
 * Closes with the checked values when its button (`picker-confirm`) is pressed. "Select all" applies to the options that match the search.
 *
 * @param {PickerProps & {selectedValues?: Array, confirmLabel?: string, allowsEmpty?: boolean, isWrite?: boolean, footer?: object}} props
 *     `footer`, or the result of `renderFooter(checkedValues)`, shows above the button. A checked value that is not among `options` counts
 *     only while `isLoading`. `renderShortcuts({checkedIds, setCheckedIds})` shows above the options. The Set `impliedValues` holds values that
 *     show as checked for another reason, and are not part of the result.
 */
export function MultiOptionPicker({
    selectedValues,
    confirmLabel,
    allowsEmpty = true,
    isWrite,
    isLoading,
    footer,
    renderFooter,
    renderShortcuts,
    impliedValues,
    getRowProps,
    onClose,
    ...sheetProps
}) {
    const {t} = useTranslation();
    const {checkedIds, setCheckedIds, toggleId, getSelectAllAction} = useCheckedIds(selectedValues);
    const optionValues = new Set(sheetProps.options.map(({value}) => value));
    const checkedValues = [...checkedIds].filter((value) => isLoading || optionValues.has(value));
    const isImplied = (value) => Boolean(impliedValues?.has(value)) && !checkedIds.has(value);
    const selectedCount = new Set([...checkedValues, ...(impliedValues ?? [])]).size;

    function renderRow(option) {
        return (
            <CheckboxRow
                {...buildRowProps(option, getRowProps)}
                disabled={option.disabled || isImplied(option.value)}
                checked={checkedIds.has(option.value) || isImplied(option.value)}
                onChange={() => toggleId(option.value)}
            />
        );
    }

    function renderSummary(matchingOptions) {
        const enabledValues = matchingOptions.filter(({value, disabled}) => !disabled && !isImplied(value)).map(({value}) => value);
        const action = enabledValues.length + checkedValues.length > 0 && getSelectAllAction(enabledValues, {testID: 'picker-select-all'});

        return <SectionHeader title={t('common.selectedCount', {count: selectedCount})} action={action} />;
    }

    return (
        <OptionSheet
            {...sheetProps}
            renderRow={renderRow}
            renderSummary={renderSummary}
            shortcuts={renderShortcuts?.({checkedIds, setCheckedIds})}
            footer={
                <>
                    {renderFooter?.(checkedValues) ?? footer}
                    <Button
                        label={confirmLabel ?? t('common.done')}
                        onPress={() => onClose(checkedValues)}
                        disabled={!allowsEmpty && checkedValues.length === 0}
                        isWrite={isWrite}
                        testID="picker-confirm"
                    />
                </>
            }
        />
    );
}
