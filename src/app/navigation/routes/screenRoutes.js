export const screenRoutes = [];
