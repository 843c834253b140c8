/** Android captures in the system's camera app, which needs no permission as long as the manifest does not declare CAMERA. */
export async function requestCapturePermissions() {
    return null;
}
