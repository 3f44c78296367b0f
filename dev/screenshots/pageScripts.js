// These functions run in the page.

/** Multiplies every font size, as the system's text size setting does. 1 restores them. */
function scaleText(factor) {
  const elements = [...document.querySelectorAll('div[dir], h1, span, input, textarea')].filter(
    // Icons, the wordmark and tab labels do not scale on a phone.
    (element) =>
      !getComputedStyle(element).fontFamily.includes('ionicons') &&
      !/^(Pantry)?Flag$/.test(element.textContent) &&
      !element.closest('[role=tablist]'),
  );
  for (const element of elements) {
    element.originalFont ??= {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
    Object.assign(element.style, element.originalFont);
  }
  if (factor === 1) return;
  const fonts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * factor}px`,
      lineHeight: `${parseFloat(lineHeight) * factor}px`,
    };
  });
  elements.forEach((element, index) => Object.assign(element.style, fonts[index]));
}

/** Describes each visible control that has no name or is smaller than 44 points. */
function listInaccessibleControls() {
  const selector =
    'input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll(selector)].flatMap((control) => {
    const { offsetWidth: width, offsetHeight: height } = control;
    const name = control.getAttribute('aria-label') ?? control.textContent;
    // The chart's twelve columns have 44-point buttons as an alternative.
    const minWidth = name.startsWith('Week of') ? 0 : 44;
    const isAcceptable = height === 0 || (/\w/.test(name) && width >= minWidth && height >= 44);
    return isAcceptable ? [] : [`"${name}" is ${width}x${height}`];
  });
}

module.exports = { scaleText, listInaccessibleControls };
