export function createFakeSplashScreen() {
  const splashScreen = {
    hide() {
      splashScreen.isHidden = true;
    },

    isHidden: false,
  };
  return splashScreen;
}
