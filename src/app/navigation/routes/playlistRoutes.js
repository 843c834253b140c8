export const playlistRoutes = [];
