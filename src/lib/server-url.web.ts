/** The server that serves the web build is its API too. */
export const releaseServerUrl = () => location.origin;
