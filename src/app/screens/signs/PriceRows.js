import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {SIGN_LIMITS} from '@vitrina/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Field, IconButton, Row, TextField} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {SPACING} from 'app/theme';
import {createDraftRow, isBlankRow} from 'core/signs/signDraft';
import {PasteRowsSheet} from './PasteRowsSheet';
import {useRowMenu} from './useRowMenu';

function PriceRow({form, row, rowIndex, autoFocus, onSubmit, onOpenMenu}) {
    const {t} = useTranslation();
    const name = t('signs.rows.name', {position: rowIndex + 1});
    const testID = `sign-row-${rowIndex}`;
    const getFieldId = (field) => `rows.${row.key}.${field}`;

    const getInputProps = (field, label) => ({
        ref: form.createInputRef(getFieldId(field)),
        'aria-label': `${name}: ${label}`,
        placeholder: label,
        value: row[field],
        isInvalid: Boolean(form.errors[getFieldId(field)]),
        onChangeText: (text) =>
            form.updateDraft(({rows}) => ({rows: rows.map((other) => (other.key === row.key ? {...other, [field]: text} : other))})),
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        style: styles[field],
        testID: `${testID}-${field}`,
    });

    return (
        <Field
            error={form.errors[getFieldId('label')] ?? form.errors[getFieldId('price')]}
            warning={row.isSoldOut ? t('signs.rows.soldOut') : null}
            style={[styles.row, row.isSoldOut && styles.soldOutRow]}
            testID={testID}>
            <Row gap="sm">
                <TextField
                    {...getInputProps('label', t('signs.rows.label'))}
                    autoFocus={autoFocus}
                    onSubmitEditing={() => form.focusInput(getFieldId('price'))}
                />
                <TextField
                    {...getInputProps('price', t('signs.fields.price'))}
                    autoCapitalize="none"
                    autoCorrect={false}
                    onSubmitEditing={onSubmit}
                />
                <IconButton
                    icon={faEllipsisVertical}
                    size={18}
                    color="textSecondary"
                    label={t('signs.rows.options', {name: row.label || name})}
                    onPress={onOpenMenu}
                    style={styles.menuButton}
                    testID={`${testID}-menu`}
                />
            </Row>
        </Field>
    );
}

/** The rows of a price list. `form` is the result of useSignForm. */
export function PriceRows({form}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const openRowMenu = useRowMenu(form);
    const [addedRowKey, setAddedRowKey] = useState(null);
    const {rows} = form.draft;
    const isFull = rows.length >= SIGN_LIMITS.rows;

    function addRow() {
        const row = createDraftRow();

        setAddedRowKey(row.key);
        form.updateDraft((draft) => ({rows: [...draft.rows, row]}));
    }

    function focusNextRow(rowIndex) {
        if (rowIndex + 1 < rows.length) {
            form.focusInput(`rows.${rows[rowIndex + 1].key}.label`);
        } else if (!isFull && !isBlankRow(rows[rowIndex])) {
            addRow();
        }
    }

    async function pasteRows() {
        const selectFilledRows = (draft) => draft.rows.filter((row) => !isBlankRow(row));
        const result = await showOverlay(PasteRowsSheet, {existingRowCount: selectFilledRows(form.draft).length});

        if (result) {
            const pastedRows = result.rows.map(createDraftRow);

            form.updateDraft((draft) => ({rows: [...(result.replacesRows ? [] : selectFilledRows(draft)), ...pastedRows]}));
        }
    }

    return (
        <Field
            label={t('signs.fields.rows')}
            error={form.errors.rows}
            hint={isFull ? t('signs.errors.tooManyRows', {limit: SIGN_LIMITS.rows}) : t('signs.rows.hint')}
            testID="sign-rows">
            {rows.map((row, rowIndex) => (
                <PriceRow
                    key={row.key}
                    form={form}
                    row={row}
                    rowIndex={rowIndex}
                    autoFocus={row.key === addedRowKey}
                    onSubmit={() => focusNextRow(rowIndex)}
                    onOpenMenu={() => openRowMenu(rowIndex)}
                />
            ))}
            <Row wrap gap="sm">
                <Button
                    fill
                    variant="subtle"
                    icon={faPlus}
                    label={t('signs.rows.add')}
                    disabled={isFull}
                    onPress={addRow}
                    testID="sign-add-row"
                />
                <Button fill variant="subtle" icon={faPaste} label={t('signs.paste.title')} onPress={pasteRows} testID="sign-paste-rows" />
            </Row>
        </Field>
    );
}

const styles = StyleSheet.create({
    row: {gap: SPACING.xs},
    // Keeps the mark closer to its own row than to the next.
    soldOutRow: {marginBottom: SPACING.sm},
    label: {flex: 5},
    price: {flex: 3},
    menuButton: {marginHorizontal: -SPACING.sm},
});
