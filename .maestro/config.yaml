# Not yet run on a device. docs/device-checklist.md has the command and the variables.
flows:
    - '*.yaml'
# Each flow uses the session, the screen or the photo that an earlier one leaves.
executionOrder:
    continueOnFailure: false
    flowsOrder:
        - sign-in
        - pair-screen
        - rotate-screen
        - upload-and-show
        - crop-photo
        - trim-video
        - choose-file
        - write-sign
        - create-playlist
        - show-pdf
        - group-screens
        - view-reports
        - view-activity
        - signed-in-phones
        - invite-user
        - use-another-server
