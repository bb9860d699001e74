// How much the app itself must enlarge text. A phone applies the driver's text size by itself.

export const readTextScale = () => 1;
