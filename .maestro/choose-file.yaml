# Opens the system's file picker and cancels it. Maestro cannot put a file there, so the device checklist covers the upload.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'dashboard-upload'
- tapOn: 'Choose a file'
- assertVisible: 'Recents?'
- takeScreenshot: 'screenshots/maestro/file-picker'
- runFlow:
      when:
          platform: Android
      commands:
          - back
- runFlow:
      when:
          platform: iOS
      commands:
          - tapOn: 'Cancel|Close'
- assertVisible:
      id: 'dashboard-upload'
