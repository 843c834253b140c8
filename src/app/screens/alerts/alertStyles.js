import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCircleArrowUp} from '@fortawesome/free-solid-svg-icons/faCircleArrowUp';
import {faHardDrive} from '@fortawesome/free-solid-svg-icons/faHardDrive';
import {faPlugCircleXmark} from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

export const ALERT_STYLES = {
    screen_offline: {icon: faPlugCircleXmark, color: 'error'},
    playback_failed: {icon: faTriangleExclamation, color: 'warningText'},
    player_update: {icon: faCircleArrowUp, color: 'accent'},
    storage_low: {icon: faHardDrive, color: 'warningText'},
};

export const UNKNOWN_ALERT_STYLE = {icon: faBell, color: 'textSecondary'};
