# Creates an invitation, which opens the system's share sheet.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-settings'
- tapOn:
      id: 'settings-people'
- tapOn:
      id: 'people-invite'
- tapOn:
      id: 'invite-submit'
- takeScreenshot: 'screenshots/maestro/invitation'
