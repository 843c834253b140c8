import {SIGN_LIMITS} from '@vitrina/contract';
import {useState} from 'react';
import {Button, ListRow, Row, RowGroup, Sheet, TextField} from 'app/components';
import {useTranslation} from 'app/i18n';
import {parsePastedRows} from 'core/signs/pastedRows';

/** Shows the rows in pasted text, and closes with `{rows, replacesRows}`. */
export function PasteRowsSheet({existingRowCount, onClose}) {
    const {t} = useTranslation();
    const [text, setText] = useState('');
    const rows = parsePastedRows(text);
    const canAppend = existingRowCount + rows.length <= SIGN_LIMITS.rows;

    const footer = (
        <Row wrap gap="sm">
            {existingRowCount > 0 && (
                <Button
                    fill
                    variant="subtle"
                    label={t('signs.paste.replace')}
                    disabled={rows.length === 0 || rows.length > SIGN_LIMITS.rows}
                    onPress={() => onClose({rows, replacesRows: true})}
                    testID="paste-rows-replace"
                />
            )}
            <Button
                fill
                label={rows.length > 0 ? t('signs.paste.addCount', {count: rows.length}) : t('signs.paste.add')}
                disabled={rows.length === 0 || !canAppend}
                onPress={() => onClose({rows, replacesRows: false})}
                testID="paste-rows-add"
            />
        </Row>
    );

    return (
        <Sheet title={t('signs.paste.title')} isDirty={rows.length > 0} footer={footer} testID="paste-rows">
            <TextField
                autoFocus
                multiline
                rows={4}
                autoCorrect={false}
                label={t('signs.paste.label')}
                placeholder={t('signs.paste.placeholder')}
                hint={t('signs.paste.hint')}
                error={canAppend ? null : t('signs.errors.tooManyRows', {limit: SIGN_LIMITS.rows})}
                value={text}
                onChangeText={setText}
                testID="paste-rows-text"
            />
            {rows.length > 0 && (
                <RowGroup testID="paste-rows-result">
                    {rows.slice(0, SIGN_LIMITS.rows).map(({label, price}, index) => (
                        <ListRow key={index} strong={!price} label={label} value={price} />
                    ))}
                </RowGroup>
            )}
        </Sheet>
    );
}
