# Writes a notice, with the keyboard open, and waits for its preview.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'dashboard-upload'
- tapOn: 'Write a sign'
- tapOn: 'Notice'
- scrollUntilVisible:
      element:
          id: 'sign-headline'
- tapOn:
      id: 'sign-headline'
- inputText: 'Closed on Monday'
- extendedWaitUntil:
      notVisible:
          id: 'sign-preview-loading'
      timeout: 30000
- takeScreenshot: 'screenshots/maestro/sign-editor'
- tapOn:
      id: 'sign-save'
- assertVisible: 'Sign saved.*'
