import {useControlDenialReason, useIsDisabled} from 'app/hooks/useIsDisabled';
import {useTranslation} from 'app/i18n';
import {IconTile} from '../basics/Icon';
import {ListRow} from '../rows/ListRow';
import {Sheet} from './Sheet';

function ActionRow({value, icon, destructive, onSelect, ...rowProps}) {
    const {t} = useTranslation();
    const denialReason = useControlDenialReason(rowProps);
    const isDisabled = useIsDisabled(rowProps);
    const tone = destructive ? 'error' : 'info';

    return (
        <ListRow
            strong
            testID={`action-${value}`}
            {...rowProps}
            description={denialReason ? t(`errors.denials.${denialReason}`) : rowProps.description}
            color={destructive ? 'error' : undefined}
            leading={icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />}
            chevron="none"
            onPress={() => onSelect(value)}
        />
    );
}

/**
 * Also takes Sheet's props. An action's testID defaults to `action-<value>`. Give a disabled action its reason as `description`.
 *
 * @param {object} props
 * @param {Array<{value: string, label: string, icon?: IconDefinition, description?: string, destructive?: boolean, disabled?: boolean, isWrite?: boolean, permission?: ?Permission}>} props.actions
 */
export function ActionSheet({actions, onClose, ...sheetProps}) {
    return (
        <Sheet {...sheetProps} padded={false}>
            {actions.map((action) => (
                <ActionRow key={action.value} {...action} onSelect={onClose} />
            ))}
        </Sheet>
    );
}
