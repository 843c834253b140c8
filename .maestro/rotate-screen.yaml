# Rotates the screen SCREEN_NAME to 90° and waits for its player to confirm it.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-screens'
- tapOn:
      id: 'screens-search'
- inputText: ${SCREEN_NAME}
- pressKey: Enter
- tapOn:
      id: 'screen-row-.*'
- scrollUntilVisible:
      element:
          id: 'screen-open-settings'
- tapOn:
      id: 'screen-open-settings'
- tapOn:
      id: 'rotation-90'
- takeScreenshot: 'screenshots/maestro/screen-settings'

# Leaving with an unsaved change asks first.
- tapOn:
      id: 'page-back'
- takeScreenshot: 'screenshots/maestro/unsaved-changes'
- tapOn:
      id: 'dialog-cancel'

- tapOn:
      id: 'screen-settings-save'
- extendedWaitUntil:
      visible: 'Applied'
      timeout: 30000
- scrollUntilVisible:
      element:
          text: '90°'
