import { getHazardLabel } from '../hazardLabel';

test.each([
  ['Potential LISTERIA MONOCYTOGENES', 'Listeria'],
  ['Made with milk powder that may contain Salmonella', 'Salmonella'],
  ['Contaminated with E.coli and/or Salmonella', 'Salmonella, E. coli'],
  ['Undeclared allergens (sesame and soy)', 'Undeclared soy, sesame'],
  ['Undeclared egg in peanut butter cookies', 'Undeclared egg'],
  ['The bread contains milk, which is not declared on the label', 'Undeclared milk'],
  ['Undeclared allergens; wheat', 'Undeclared wheat'],
  ['Label does not declare walnuts', 'Undeclared tree nuts'],
  ['Undeclared milk, egg, soy and wheat', 'Undeclared allergens'],
  ['Pieces of hard blue plastic were found', 'Plastic pieces'],
  ['Foreign material', 'Foreign material'],
  ['Elevated levels of lead', 'Lead'],
])('%j is labelled %j', (reason, label) => {
  expect(getHazardLabel(reason)).toBe(label);
});

test.each([
  'A loose cap may lead to leaks',
  'Undeclared coconut milk',
  'The glass jar has the wrong net weight',
  'Milk chocolate bars have an incorrect nutrition panel',
  '',
])('%j has no sure label', (reason) => {
  expect(getHazardLabel(reason)).toBeNull();
});
