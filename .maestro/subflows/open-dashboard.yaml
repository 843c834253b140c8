# A cold start, which also checks that the session was stored.
appId: com.vitrina.app
---
- launchApp
- extendedWaitUntil:
      visible:
          id: 'open-settings'
      timeout: 60000
- scrollUntilVisible:
      element:
          id: 'dashboard-upload'
