import {faFingerprint} from '@fortawesome/free-solid-svg-icons/faFingerprint';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {Button} from 'app/components';

/** A Button with the icon of `sensorType`. */
export function UnlockButton({sensorType, ...buttonProps}) {
    return <Button icon={sensorType === 'faceId' ? faLockOpen : faFingerprint} {...buttonProps} />;
}
