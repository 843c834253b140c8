# Checks that a release build refuses an http server, and opens sign-up.
appId: com.vitrina.app
---
- launchApp:
      clearState: true
- scrollUntilVisible:
      element:
          text: 'Use another server'
- tapOn:
      text: 'Use another server'
- tapOn:
      id: 'server-address'
- inputText: 'http://signs.example.com'
- pressKey: Enter
- assertVisible: '.*only uses secure connections.*'
- tapOn:
      id: 'server-back'
- tapOn:
      id: 'sign-up-link'
- assertVisible:
      id: 'sign-up-back'
