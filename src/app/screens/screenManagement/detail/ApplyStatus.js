import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {Notice, Status} from 'app/components';
import {useTranslation} from 'app/i18n';

const BADGE_PROPS = {
    applying: {icon: faArrowsRotate, tone: 'info'},
    downloading: {icon: faArrowDown, tone: 'info'},
    applied: {icon: faCheck, tone: 'success'},
    failed: {icon: faCircleExclamation, tone: 'error'},
};

/** "Applying…", "Downloading…", "Applied" or "Not saved". The states that need an explanation belong to ApplyNotice. */
export function ApplyBadge({applyState}) {
    const {t} = useTranslation();

    return (
        applyState in BADGE_PROPS && (
            <Status
                {...BADGE_PROPS[applyState]}
                variant="captionStrong"
                label={t(`screenSettings.apply.${applyState}`)}
                testID="apply-status"
            />
        )
    );
}

export function ApplyNotice({applyState}) {
    const {t} = useTranslation();
    const noticeProps = {
        queued: {icon: faClock, message: t('screenSettings.apply.queuedNote')},
        unconfirmed: {title: t('screenSettings.apply.unconfirmedTitle'), message: t('screenSettings.apply.unconfirmedMessage')},
        restartRequired: {title: t('screenSettings.apply.restartRequired'), message: t('screenSettings.apply.restartMessage')},
    }[applyState];

    return noticeProps && <Notice tone="warning" {...noticeProps} testID="apply-status" />;
}
