import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {useState} from 'react';
import {Notice} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {createKeyDeriver} from 'core/actions/createKeyDeriver';

/** Names the devices that run a copy of the screen's player. Each can become a screen of its own, or take this one. */
export function CloneNotice({screen: {id: screenId, name, cloneCodes}, onPairClone}) {
    const {t} = useTranslation();
    const {showActionSheet, showToast} = useOverlays();
    const {pairScreen} = useActions();
    const [deriveKey] = useState(createKeyDeriver);

    const [transferScreen, isTransferring] = useWriteAction(async (code) => {
        await pairScreen({code, screenId}, deriveKey(code));
        showToast({message: t('screenPairing.replace.done', {name})});
    });

    function pickCode() {
        const actions = cloneCodes.map((code) => ({value: code, label: code}));

        return actions.length > 1 ? showActionSheet({title: t('screens.clones.pickTitle'), actions}) : cloneCodes[0];
    }

    async function chooseAction() {
        const code = await pickCode();
        const actions = Object.entries({pair: faPlus, transfer: faRightLeft}).map(([value, icon]) => ({
            value,
            icon,
            label: t(`screens.clones.${value}.label`, {name}),
            description: t(`screens.clones.${value}.description`, {name}),
            isWrite: true,
        }));
        const choice = code && (await showActionSheet({title: t('screens.clones.actionTitle', {code}), actions}));

        await {pair: onPairClone, transfer: transferScreen}[choice]?.(code);
    }

    return (
        <Notice
            icon={faClone}
            title={t('screens.clones.title', {count: cloneCodes.length})}
            message={t('screens.clones.message', {count: cloneCodes.length, codes: cloneCodes.join(', ')})}
            action={{
                label: t('screens.clones.choose'),
                onPress: chooseAction,
                busy: isTransferring,
                isWrite: true,
                permission: 'screens.pair',
                testID: 'resolve-clone',
            }}
            testID="screen-cloned"
        />
    );
}
