import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {setControls} from '../standIns/controls.js';
import {createNotification} from '../standIns/createNotification.js';
import {secureStore} from '../standIns/storage.js';
import {Card, Choice, Row} from './parts.js';

const TYPE_LABELS = {
    screen_offline: 'Screen offline',
    playback_failed: 'Not playing',
    player_update: 'Player update',
    storage_low: 'Storage low',
};
const DELIVERY_OPTIONS = [
    ['foreground', 'Arrives'],
    ['tap', 'Is tapped'],
    ['launch', 'Launches app'],
];

/** Resolves to the signed-in account's latest alert of `type`, or to undefined. */
async function findLatestAlert(apiUrl, type) {
    const session = (await secureStore.readValue())?.session;
    const response = session && (await fetch(`${apiUrl}/alerts`, {headers: {authorization: `Bearer ${session.accessToken}`}}));

    return response?.ok ? (await response.json()).items.find((alert) => alert.type === type) : undefined;
}

export function PushCard({apiUrl, getAppWindow, onRelaunch}) {
    const [delivery, setDelivery] = useState('foreground');

    async function sendNotification(type) {
        const alert = await findLatestAlert(apiUrl, type).catch(() => undefined);
        // The app announces an alert only once, so each arrival stands for a new one.
        const alertId = delivery === 'foreground' ? createUuid() : (alert?.id ?? null);
        const notification = createNotification({type, alertId, ...(alert && {title: alert.message, screenId: alert.screenId})});

        if (delivery === 'launch') {
            setControls({launchNotification: notification});
            onRelaunch();
        } else {
            getAppWindow().standIns.setControls({isForeground: true});
            getAppWindow().standIns.emitPushEvent({notification, isOpened: delivery === 'tap'});
        }
    }

    return (
        <Card title="Push notifications">
            <Row label="Delivery">
                <Choice options={DELIVERY_OPTIONS} value={delivery} onChange={setDelivery} />
            </Row>
            {Object.entries(TYPE_LABELS).map(([type, label]) => (
                <Row key={type} label={label}>
                    <button onClick={() => sendNotification(type)}>Send</button>
                </Row>
            ))}
        </Card>
    );
}
