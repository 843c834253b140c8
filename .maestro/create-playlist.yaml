# Creates a playlist from the uploaded photo, lengthens the item and finds the result after a restart.
appId: com.vitrina.app
---
- evalScript: ${output.playlistName = 'Maestro ' + Date.now()}
- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-playlists'
- tapOn:
      id: 'playlists-create'
- tapOn:
      id: 'playlist-name'
- eraseText
- inputText: ${output.playlistName}
- pressKey: Enter
- scrollUntilVisible:
      element:
          id: 'playlist-add-items'
- tapOn:
      id: 'playlist-add-items'
- tapOn:
      id: 'media-type-filter'
- tapOn:
      id: 'option-image'
- tapOn:
      id: 'media-item-.*'
      index: 0
- tapOn:
      id: 'picker-confirm'
- tapOn:
      id: 'item-duration'
- eraseText
- inputText: '20'
- takeScreenshot: 'screenshots/maestro/playlist-editor'
- tapOn:
      id: 'playlist-save'
- assertVisible: 'Playlist saved.*'

- runFlow: subflows/open-dashboard.yaml
- tapOn:
      id: 'open-playlists'
- tapOn:
      id: 'playlists-search'
- inputText: ${output.playlistName}
# iOS joins the texts of a row into one label.
- assertVisible: '.*1 item · 20.s.*'
