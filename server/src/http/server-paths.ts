/** What the server answers itself. Every other address belongs to the web app. */
export const SERVER_PREFIXES = ['/api', '/auth', '/health'];
