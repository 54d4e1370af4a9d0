// React Native Web waits on a timer, which Chromium holds back until a quick tap is over.
export const pressTiming = { delayPressIn: 0 };
