import {Button, ListRow, Row, RowGroup, Sheet, Stack, Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useRecordGetter} from 'app/store';

const SIDES = ['remote', 'local'];

function useValueFormatter() {
    const {t} = useTranslation();
    const getRecord = useRecordGetter();
    const formatRow = ({label, price, isSoldOut}) => [label, price, isSoldOut && t('signs.rows.soldOut')].filter(Boolean).join(' · ');
    const formatters = {
        template: (template) => t(`signs.templates.${template}`),
        palette: (name) => t(`signs.palettes.${name}`),
        photoMediaId: (id) => getRecord('media', id)?.name,
        isSoldOut: () => t('signs.rows.soldOut'),
        rows: (rows) => rows.map(formatRow).join('\n'),
    };

    return (field, value) => (value && (formatters[field] ?? String)(value)) || t('signs.conflict.empty');
}

/** Shows both values of each of `conflicts`, and closes with the side that stays: 'local' or 'remote'. */
export function SignConflictSheet({conflicts, onClose}) {
    const {t} = useTranslation();
    const formatValue = useValueFormatter();

    const footer = (
        <Row wrap gap="sm">
            {SIDES.map((side) => (
                <Button
                    key={side}
                    fill
                    isWrite
                    variant={side === 'local' ? 'primary' : 'subtle'}
                    label={t(`signs.conflict.keep.${side}`)}
                    onPress={() => onClose(side)}
                    testID={`sign-conflict-${side}`}
                />
            ))}
        </Row>
    );

    return (
        <Sheet title={t('signs.conflict.title')} subtitle={t('signs.conflict.subtitle')} footer={footer} testID="sign-conflict">
            {conflicts.map((conflict, index) => (
                <Stack key={index} gap="sm">
                    <Text variant="bodyStrong" headingLevel={3}>
                        {conflict.rowLabel ?? t(`signs.fields.${conflict.field}`)}
                    </Text>
                    <RowGroup>
                        {SIDES.map((side) => (
                            <ListRow
                                key={side}
                                overline={t(`playlists.conflict.sides.${side}`)}
                                label={formatValue(conflict.field, conflict[side])}
                            />
                        ))}
                    </RowGroup>
                </Stack>
            ))}
        </Sheet>
    );
}
