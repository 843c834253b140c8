# Opens Reports, changes the range, selects a day in the chart, and opens Uptime.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-reports'
- assertVisible:
      id: 'report-plays'
- tapOn:
      id: 'report-range'
- tapOn:
      id: 'range-last30Days'
- assertVisible: 'Last 30 days.*'
- extendedWaitUntil:
      notVisible:
          id: 'report-pending'
      timeout: 30000
- tapOn:
      id: 'chart'
- scrollUntilVisible:
      element:
          id: 'chart-details'
- takeScreenshot: 'screenshots/maestro/reports'
- tapOn:
      id: 'report-view-uptime'
- assertVisible:
      id: 'uptime-online'
