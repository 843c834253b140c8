import {useEffect, useRef, useState} from 'react';
import {CAPTURE_LIMITS} from 'core/uploads/fileTypes';

const VIDEO_MIME_TYPES = ['video/mp4;codecs=avc1,opus', 'video/mp4', 'video/webm'];

function capturePhoto(video, onFinish) {
    const scale = Math.min(1, CAPTURE_LIMITS.maxSidePixels / Math.max(video.videoWidth, video.videoHeight));
    const [width, height] = [video.videoWidth, video.videoHeight].map((side) => Math.round(side * scale));
    const canvas = Object.assign(document.createElement('canvas'), {width, height});

    canvas.getContext('2d').drawImage(video, 0, 0, width, height);
    canvas.toBlob(onFinish, 'image/jpeg', CAPTURE_LIMITS.jpegQuality);
}

function startRecording(stream, onFinish) {
    const recorder = new MediaRecorder(stream, {mimeType: VIDEO_MIME_TYPES.find(MediaRecorder.isTypeSupported)});

    recorder.ondataavailable = (event) => onFinish(event.data);
    recorder.start();

    return recorder;
}

/** The system camera. Calls `onFinish` with the photo or video as a blob, or with null on cancel. */
export function CameraView({type, stream, onFinish}) {
    const dialogRef = useRef(null);
    const videoRef = useRef(null);
    const [isReady, setIsReady] = useState(false);
    const [recorder, setRecorder] = useState(null);
    const [elapsedSec, setElapsedSec] = useState(0);

    useEffect(() => {
        dialogRef.current.showModal();
        videoRef.current.srcObject = stream;
    }, [stream]);

    useEffect(() => {
        const intervalId = recorder && setInterval(() => setElapsedSec((previousSec) => previousSec + 1), 1_000);

        return () => clearInterval(intervalId);
    }, [recorder]);

    function getShutterProps() {
        if (type === 'image') {
            return {'aria-label': 'Take photo', disabled: !isReady, onClick: () => capturePhoto(videoRef.current, onFinish)};
        }

        // A recording that is stopped at once holds no frame.
        return recorder
            ? {'aria-label': 'Stop recording', disabled: elapsedSec < 1, onClick: () => recorder.stop()}
            : {'aria-label': 'Start recording', disabled: !isReady, onClick: () => setRecorder(startRecording(stream, onFinish))};
    }

    return (
        <dialog
            ref={dialogRef}
            className="camera"
            aria-label="Camera"
            data-type={type}
            data-recording={Boolean(recorder)}
            onClose={() => onFinish(null)}>
            {type === 'video' && (
                <div className="camera-timer" role="timer">
                    {new Date(elapsedSec * 1_000).toISOString().slice(11, 19)}
                </div>
            )}
            <div className="camera-viewfinder">
                <video ref={videoRef} autoPlay muted playsInline onPlaying={() => setIsReady(true)} />
            </div>
            <button className="camera-shutter" data-testid="camera-shutter" {...getShutterProps()} />
            <button className="camera-cancel" data-testid="camera-cancel" aria-label="Cancel" onClick={() => onFinish(null)}>
                <svg viewBox="0 0 20 20" aria-hidden>
                    <path d="M3 3L17 17M17 3L3 17" stroke="#fff" strokeWidth="2.5" strokeLinecap="round" />
                </svg>
            </button>
        </dialog>
    );
}
