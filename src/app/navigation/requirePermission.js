import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {EmptyState, Page} from 'app/components';
import {useDenialReason} from 'app/hooks';
import {useTranslation} from 'app/i18n';

/** Returns a route that shows the reason in place of `Route`, when a link leads to it or the user loses `permission` while it is open. */
export function requirePermission(permission, Route) {
    return function RestrictedRoute(props) {
        const {t} = useTranslation();
        const denialReason = useDenialReason(permission);
        const {goBack} = props.navigation;

        return denialReason ? (
            <Page title={t('people.denied.title')} onBack={goBack} testID="denied">
                <EmptyState icon={faLock} tone="neutral" title={t(`errors.denials.${denialReason}`)} message={t('people.denied.hint')} />
            </Page>
        ) : (
            <Route {...props} />
        );
    };
}
