# Crops the photo that upload-and-show leaves in the upload queue, and undoes that.
appId: com.vitrina.app
---
- tapOn:
      id: 'upload-row'
- tapOn:
      id: 'action-edit'
- tapOn:
      id: 'crop-shape-0'
- swipe:
      from:
          id: 'crop-area'
      direction: LEFT
- takeScreenshot: 'screenshots/maestro/crop'
- tapOn:
      id: 'edit-save'
- assertVisible: 'Crop saved'
- tapOn: 'Undo'
