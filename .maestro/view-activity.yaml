# Opens Activity from Settings.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-settings'
- tapOn:
      id: 'settings-activity'
- assertVisible:
      id: 'activity-list'
- takeScreenshot: 'screenshots/maestro/activity'
