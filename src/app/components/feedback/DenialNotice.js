import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useDenialReason} from 'app/hooks/usePermission';
import {useTranslation} from 'app/i18n';
import {Notice} from './Notice';

/** Says why a page is read-only. Renders nothing for a user who has `permission`. */
export function DenialNotice({permission}) {
    const {t} = useTranslation();
    const denialReason = useDenialReason(permission);

    return denialReason && <Notice icon={faLock} message={t(`errors.denials.${denialReason}`)} testID="denial" />;
}
