// How much the app itself must enlarge text: sizes in pixels ignore the browser's text size.

const DEFAULT_PX = 16;

export const readTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_PX;
