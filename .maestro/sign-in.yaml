# Signs in on a new installation. Needs EMAIL and PASSWORD.
appId: com.vitrina.app
---
- launchApp:
      clearState: true
- extendedWaitUntil:
      visible:
          id: 'sign-in-email'
      timeout: 60000
- tapOn:
      id: 'sign-in-email'
- inputText: ${EMAIL}
- pressKey: Enter
- inputText: ${PASSWORD}
- pressKey: Enter
- extendedWaitUntil:
      notVisible:
          id: 'sign-in-password'
      timeout: 30000
# Only a device with enrolled biometrics shows the offer.
- tapOn:
      id: 'dialog-cancel'
      optional: true
- assertVisible:
      id: 'open-settings'
- takeScreenshot: 'screenshots/maestro/dashboard'
