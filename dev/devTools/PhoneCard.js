import {MS_PER_MINUTE} from '@vitrina/contract';
import {setControls} from '../standIns/controls.js';
import {Card, Choice, Row} from './parts.js';

const CHOICES = [
    {
        name: 'isAirplaneMode',
        label: 'Airplane mode',
        options: [
            [false, 'Off'],
            [true, 'On'],
        ],
    },
    {
        name: 'backgroundDurationMs',
        label: 'Time away',
        description: 'Added to the next background stay',
        options: [
            [0, 'None'],
            [MS_PER_MINUTE, '1 min'],
            [10 * MS_PER_MINUTE, '10 min'],
        ],
    },
    {
        name: 'isForeground',
        label: 'App state',
        options: [
            [true, 'Foreground'],
            [false, 'Background'],
        ],
    },
    {
        name: 'biometricResult',
        label: 'Biometrics',
        options: [
            ['success', 'Pass'],
            ['failure', 'Fail'],
            ['pending', 'Wait'],
            ['unavailable', 'No sensor'],
        ],
    },
];
const PERMISSION_LABELS = {camera: 'Camera', microphone: 'Microphone', photos: 'Photos', notifications: 'Notifications'};

export function PhoneCard({controls, getAppWindow, onRelaunch}) {
    function setPermissionDenied(permission, isDenied) {
        const {standIns} = getAppWindow();
        const otherPermissions = controls.deniedPermissions.filter((deniedPermission) => deniedPermission !== permission);

        // On a phone, a permission changes while the app is in the background, and the app reads it again on its return.
        standIns.setControls({isForeground: false, deniedPermissions: isDenied ? [...otherPermissions, permission] : otherPermissions});
        standIns.setControls({isForeground: controls.isForeground});
    }

    return (
        <Card title="Phone" action={<button onClick={onRelaunch}>Relaunch app</button>}>
            {CHOICES.map(({name, label, description, options}) => (
                <Row key={name} label={label} description={description}>
                    <Choice options={options} value={controls[name]} onChange={(value) => setControls({[name]: value})} />
                </Row>
            ))}
            <Row label="Refused permissions">
                {Object.entries(PERMISSION_LABELS).map(([permission, label]) => (
                    <label key={permission}>
                        <input
                            type="checkbox"
                            checked={controls.deniedPermissions.includes(permission)}
                            onChange={({target}) => setPermissionDenied(permission, target.checked)}
                        />
                        {label}
                    </label>
                ))}
            </Row>
        </Card>
    );
}
