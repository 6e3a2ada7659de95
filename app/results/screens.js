export const resultScreens = [];
