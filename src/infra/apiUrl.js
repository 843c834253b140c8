const DEV_SERVER_URL = 'http://localhost:3000';

// Babel inlines the variable. metro.config.js validates it, and refuses a release bundle without it.
export const apiUrl = process.env.VITRINA_API_URL?.trim().replace(/\/+$/, '') || DEV_SERVER_URL;
