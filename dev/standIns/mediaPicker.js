import {createRoot} from 'react-dom/client';
import {detectFileType} from 'core/uploads/fileTypes';
import {isPermissionDenied} from './controls.js';
import {createPickedFile} from './files.js';
import {CameraView} from './views/CameraView.js';

const CAMERA_CONSTRAINTS = {facingMode: 'environment', width: {ideal: 1280}, height: {ideal: 720}};
const RESULTS_BY_ERROR_NAME = {NotAllowedError: {status: 'denied', permission: 'camera'}, NotFoundError: {status: 'unavailable'}};

/** Resolves to the captured blob, or to null on cancel. */
async function showCamera(type, stream) {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const blob = await new Promise((resolve) => root.render(<CameraView type={type} stream={stream} onFinish={resolve} />));

    root.unmount();
    container.remove();
    stream.getTracks().forEach((track) => track.stop());

    return blob;
}

async function captureMedia(type, permissions) {
    const permission = permissions.find(isPermissionDenied);

    if (permission) {
        return {status: 'denied', permission};
    }

    // Undefined on a plain-http address other than loopback.
    if (!navigator.mediaDevices) {
        return {status: 'unavailable'};
    }

    try {
        const hasMicrophone = (await navigator.mediaDevices.enumerateDevices()).some((device) => device.kind === 'audioinput');
        const stream = await navigator.mediaDevices.getUserMedia({video: CAMERA_CONSTRAINTS, audio: type === 'video' && hasMicrophone});
        const blob = await showCamera(type, stream);

        return blob ? {status: 'picked', files: [createPickedFile(blob, type)]} : {status: 'cancelled'};
    } catch (error) {
        return RESULTS_BY_ERROR_NAME[error.name] ?? {status: 'failed'};
    }
}

async function chooseFiles({allowsMultiple}, accept = '') {
    const input = document.body.appendChild(document.createElement('input'));

    Object.assign(input, {type: 'file', accept, multiple: allowsMultiple, hidden: true});
    await new Promise((resolve) => Object.assign(input, {onchange: resolve, oncancel: resolve}).click());
    input.remove();

    const files = Array.from(input.files, (file) => createPickedFile(file, detectFileType({name: file.name, mimeType: file.type})));

    return files.length > 0 ? {status: 'picked', files} : {status: 'cancelled'};
}

export const mediaPicker = {
    takePhoto: () => captureMedia('image', ['camera']),
    recordVideo: () => captureMedia('video', ['camera', 'microphone']),
    // The camera is part of the page, so no capture outlasts it.
    recoverCapture: async () => null,
    pickFromLibrary: async (options) =>
        isPermissionDenied('photos')
            ? {status: 'denied', permission: 'photos'}
            : chooseFiles(options, 'image/*,video/*,.heic,.heif,.mov,.mts,.m2ts,.wmv'),
    pickFiles: chooseFiles,
};
