// The page's own host, since the session cookie goes nowhere else. Only the port can differ.
const port = process.env.EXPO_PUBLIC_SERVER_PORT;

export const SERVER_URL = port ? `${location.protocol}//${location.hostname}:${port}` : location.origin;
