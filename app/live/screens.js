export const liveScreens = [];
