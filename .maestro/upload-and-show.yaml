# Uploads a photo from the library and shows it on the screen SCREEN_NAME.
appId: com.vitrina.app
---
- addMedia:
      - '../android/app/src/main/ic_launcher-playstore.png'
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'dashboard-upload'
- takeScreenshot: 'screenshots/maestro/upload-sheet'
- tapOn:
      id: 'action-library'

# The system's photo picker. Its labels differ between system versions.
- tapOn:
      text: 'Photo(,| taken on) .*'
      index: 0
- tapOn: 'Add( \(1\))?|Done'

- extendedWaitUntil:
      visible:
          id: 'uploads-add-to-playlist'
      timeout: 60000
- tapOn:
      id: 'upload-show'
# An account's only screen gets the photo with no picker.
- runFlow:
      when:
          visible:
              id: 'picker-confirm'
      commands:
          - runFlow:
                when:
                    visible:
                        id: 'picker-search'
                commands:
                    - tapOn:
                          id: 'picker-search'
                    - inputText: ${SCREEN_NAME}
                    - pressKey: Enter
          - tapOn:
                text: '${SCREEN_NAME}.*'
                below:
                    id: 'picker-select-all'
          - tapOn:
                id: 'picker-confirm'
- assertVisible:
      text: 'Undo'
- takeScreenshot: 'screenshots/maestro/shown-upload'
