# Finds this phone among the signed-in ones.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-settings'
- scrollUntilVisible:
      element:
          id: 'settings-phones'
- tapOn:
      id: 'settings-phones'
- assertVisible:
      id: 'phones'
- takeScreenshot: 'screenshots/maestro/phones'
