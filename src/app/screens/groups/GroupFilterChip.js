import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {Chip, OptionPicker} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {useGroupOptions, useHasGroups} from './groupHooks';

function GroupFilterPicker(pickerProps) {
    const {t} = useTranslation();

    return (
        <OptionPicker
            {...pickerProps}
            title={t('groups.filter.title')}
            searchPlaceholder={t('groups.search')}
            options={[{value: null, label: t('groups.filter.all')}, ...useGroupOptions()]}
        />
    );
}

/** Renders nothing in an account without groups. Calls `onChange` with a group's id, or with undefined for all screens. */
export function GroupFilterChip({groupId, onChange}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const group = useRecord('groups', groupId);
    const hasGroups = useHasGroups();

    async function pickGroup() {
        const pickedId = await showOverlay(GroupFilterPicker, {selectedValue: group?.id ?? null});

        if (pickedId !== undefined) {
            onChange(pickedId ?? undefined);
        }
    }

    return (
        hasGroups && (
            <Chip
                selected={Boolean(group)}
                role="button"
                aria-checked={undefined}
                aria-label={group ? t('groups.filter.selected', {name: group.name}) : undefined}
                label={group?.name ?? t('groups.filter.label')}
                trailingIcon={faChevronDown}
                onPress={pickGroup}
                testID="group-filter"
            />
        )
    );
}
