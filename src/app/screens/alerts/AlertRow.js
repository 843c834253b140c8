import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {memo} from 'react';
import {Dot, Icon, ListRow, Status} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {computeOutageDurationSec, isScreenUnpaired} from 'core/alerts/alertRules';
import {ALERT_STYLES, UNKNOWN_ALERT_STYLE} from './alertStyles';
import {getAlertTitle} from './alertTexts';

/** Returns the props of the Status that says how `alert` ended, or null while it applies. */
function useOutcome(alert) {
    const {t} = useTranslation();
    const {formatRoundedDuration} = useFormatters();

    if (isScreenUnpaired(alert)) {
        return {icon: faLinkSlash, tone: 'neutral', label: t('alerts.unpaired')};
    }

    return (
        alert.resolvedAt && {
            icon: faCheck,
            tone: 'success',
            label: t([`alerts.types.${alert.type}.resolved`, 'alerts.resolved'], {
                duration: formatRoundedDuration(computeOutageDurationSec(alert)),
            }),
        }
    );
}

/** @param {{alert: Alert, timeText: string, onOpen: (alert: Alert) => void}} props */
export const AlertRow = memo(function AlertListRow({alert, timeText, onOpen}) {
    const {t} = useTranslation();
    const {icon, color} = ALERT_STYLES[alert.type] ?? UNKNOWN_ALERT_STYLE;
    const title = getAlertTitle(t, alert);
    const outcome = useOutcome(alert);

    return (
        <ListRow
            label={title}
            strong={!alert.read}
            description={timeText}
            aria-label={[!alert.read && t('alerts.unread'), title, timeText, outcome?.label].filter(Boolean).join(', ')}
            leading={<Icon icon={icon} color={outcome ? 'textSecondary' : color} />}
            trailing={!alert.read && <Dot />}
            chevron="none"
            onPress={() => onOpen(alert)}
            testID={`alert-${alert.id}`}>
            {outcome && <Status {...outcome} />}
        </ListRow>
    );
});
