import {useAdapters} from 'app/providers/ServicesProvider';
import {Dialog} from './Dialog';

/**
 * Also takes Dialog's `title`, `message`, `cancelLabel` and `children`.
 *
 * @param {{confirmLabel: string, destructive?: boolean, isWrite?: boolean}} props
 */
export function ConfirmDialog({confirmLabel, destructive, isWrite, onClose, ...dialogProps}) {
    const {haptics} = useAdapters();

    function handleConfirm() {
        haptics.triggerFeedback(destructive ? 'warning' : 'impact');
        onClose(true);
    }

    return (
        <Dialog
            {...dialogProps}
            confirmAction={{label: confirmLabel, variant: destructive ? 'destructive' : 'primary', isWrite, onPress: handleConfirm}}
        />
    );
}
