const configured = process.env.EXPO_PUBLIC_SERVER_URL;
if (!configured) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this app was built');

export const SERVER_URL = configured;
