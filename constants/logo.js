export const LOGO_VIEW_BOX = '0 0 60 60';
export const LOGO_BAR_RADIUS = 1.6;

export const LOGO_BARS = [
  { x: 1, y: 28, width: 7, height: 31 },
  { x: 12, y: 28, width: 4, height: 31 },
  { x: 20, y: 1, width: 6, height: 58 },
  { x: 30, y: 33, width: 4, height: 26 },
  { x: 38, y: 33, width: 9, height: 26 },
  { x: 51, y: 33, width: 6, height: 26 },
];

export const LOGO_FLAG_PATH = 'M28 1H57Q60 1 58.2 3.2L49.5 14L58.2 24.8Q60 27 57 27H28Z';
