# Adds the PDF at PDF_URL, which has two or more pages, and turns its page. Maestro cannot put a file into the system's file picker.
appId: com.vitrina.app
---
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'dashboard-upload'
- tapOn: 'Add web page'
- tapOn:
      id: 'add-web-page-url'
- inputText: ${PDF_URL}
- tapOn:
      id: 'add-web-page-submit'
- extendedWaitUntil:
      visible:
          id: 'media-page-next'
      timeout: 120000
- tapOn:
      id: 'media-page-next'
- assertVisible: 'Page 2 of .*'
- takeScreenshot: 'screenshots/maestro/pdf'
