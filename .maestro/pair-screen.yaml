# Pairs the player that shows PAIRING_CODE, under the name SCREEN_NAME.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'dashboard-pair'
- tapOn:
      id: 'pair-code'
- inputText: ${PAIRING_CODE}
- scrollUntilVisible:
      element:
          id: 'pair-name'
- tapOn:
      id: 'pair-name'
- eraseText
- inputText: ${SCREEN_NAME}
# The keyboard is still open, so this also checks that the footer stays above it.
- tapOn:
      id: 'pair-submit'
- extendedWaitUntil:
      visible: 'Online'
      timeout: 30000
- assertVisible:
      id: 'orientation-offer'
- takeScreenshot: 'screenshots/maestro/paired-screen'
