import { DARK_THEME, LIGHT_THEME } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(pair) {
  const luminances = pair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tints, gradients }) {
  const listPairs = (texts, backgrounds) =>
    texts.flatMap((text) => backgrounds.map((background) => [text, background]));
  const darkSurfaces = [colors.header, colors.camera, colors.cameraPanel];
  const tintList = Object.values(tints);
  return [
    ...listPairs(
      [colors.heading, colors.body, colors.secondary, colors.link, tints.red.text],
      [colors.page, colors.warmPage, colors.card, colors.input, tints.teal.fill],
    ),
    ...listPairs([colors.heading], [colors.highlight, tints.amber.fill]),
    ...listPairs([colors.onDarkMuted, colors.accent], darkSurfaces),
    ...listPairs(
      [colors.onDark],
      [
        ...darkSurfaces,
        ...Object.values(gradients).flat(),
        colors.headerControl,
        colors.cameraControl,
        colors.action,
        colors.badge,
      ],
    ),
    ...tintList.map(({ text, fill }) => [text, fill]),
    [colors.onLightControl, colors.lightControl],
  ];
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text and background pair of the %s theme reaches 4.5:1', (_name, theme) => {
  expect(
    listTextPairs(theme).filter((pair) => !(computeContrast(pair) >= MIN_TEXT_CONTRAST)),
  ).toEqual([]);
});
