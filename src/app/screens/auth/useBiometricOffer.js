import {useEffect, useEffectEvent} from 'react';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useSession} from 'app/store';

/** Offers biometric unlock after a user's first sign-in on this device. */
export function useBiometricOffer() {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const {isBiometricOfferPending, setBiometricEnabled} = useSession();

    const showOffer = useEffectEvent(() =>
        confirm({
            title: t('auth.offer.title'),
            message: t('auth.offer.message'),
            confirmLabel: t('auth.offer.enable'),
            cancelLabel: t('auth.offer.decline'),
        }).then(setBiometricEnabled),
    );

    useEffect(() => {
        if (isBiometricOfferPending) {
            showOffer();
        }
    }, [isBiometricOfferPending]);
}
