# Puts the paired screen into a new group, in an account that has groups, and filters the list by it.
appId: com.vitrina.app
---
- evalScript: ${output.groupName = 'Maestro ' + Date.now()}
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-screens'
- tapOn:
      id: 'screens-search'
- inputText: ${SCREEN_NAME}
- pressKey: Enter
- longPressOn:
      id: 'screen-row-.*'
- tapOn:
      id: 'screens-bulk-groups'
- tapOn:
      id: 'group-new'
- inputText: ${output.groupName}
- tapOn:
      id: 'dialog-confirm'
- tapOn:
      id: 'groups-confirm'
- tapOn:
      id: 'group-filter'
- tapOn: '${output.groupName}.*'
- assertVisible: 'All 1'
