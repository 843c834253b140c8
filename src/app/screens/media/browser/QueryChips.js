import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {StyleSheet} from 'react-native';
import {Button, Chip, Row} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {SPACING} from 'app/theme';
import {SORT_NAMES, TYPE_FILTERS} from 'core/media/libraryQuery';

/** `name` is the group of translations that holds the sheet's title and a label for each of `values`. */
function OptionChip({name, values, value, onChange, ...chipProps}) {
    const {t} = useTranslation();
    const {pickOption} = useOverlays();
    const getText = (key) => t(`media.${name}.${key}`);

    async function chooseValue() {
        const options = values.map((optionValue) => ({value: optionValue, label: getText(optionValue)}));

        onChange((await pickOption({title: getText('title'), options, selectedValue: value})) ?? value);
    }

    return (
        <Chip
            {...chipProps}
            label={getText(value)}
            aria-label={`${getText('title')}: ${getText(value)}`}
            trailingIcon={faChevronDown}
            onPress={chooseValue}
        />
    );
}

/** The type filter and the sort order. `action` holds the props of a link Button at the end of the row. */
export function QueryChips({query, onChangeQuery, action}) {
    return (
        <Row wrap gap="sm" style={styles.row}>
            {!query.isTypeFixed && (
                <OptionChip
                    name="typeFilter"
                    values={TYPE_FILTERS}
                    value={query.type}
                    tone={query.type === 'all' ? undefined : 'info'}
                    onChange={(type) => onChangeQuery({type})}
                    testID="media-type-filter"
                />
            )}
            <OptionChip name="sort" values={SORT_NAMES} value={query.sort} onChange={(sort) => onChangeQuery({sort})} testID="media-sort" />
            {action && <Button variant="link" {...action} style={styles.action} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {marginBottom: -SPACING.xs, marginRight: -SPACING.sm},
    action: {marginLeft: 'auto'},
});
