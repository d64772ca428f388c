export const ROUTES = require.context('./app');
