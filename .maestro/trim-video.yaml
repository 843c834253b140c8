# Uploads a video from the library, drags the start of its trim strip and saves.
appId: com.vitrina.app
---
- addMedia:
      - 'media/clip.mp4'
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'dashboard-upload'
- tapOn:
      id: 'action-library'

# The system's photo picker. Its labels differ between system versions.
- tapOn:
      text: 'Video(,| taken on) .*'
      index: 0
- tapOn: 'Add( \(1\))?|Done'

- extendedWaitUntil:
      visible:
          id: 'uploads-add-to-playlist'
      timeout: 120000
- tapOn:
      id: 'upload-row'
- tapOn:
      id: 'action-edit'
- swipe:
      from:
          id: 'trim-handle-startSec'
      direction: RIGHT
- tapOn:
      id: 'trim-play'
- takeScreenshot: 'screenshots/maestro/trim'
- tapOn:
      id: 'edit-save'
- assertVisible: 'Video changes saved'
