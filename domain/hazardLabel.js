import { capitalizeText } from '../utils/text';

const MAX_LABELS = 2;
const MAX_LISTED_ALLERGENS = 3;

const CONTAMINANTS = [
  ['Listeria', /lister[ia]|monocytogenes|\bl\.? ?mono\b/i],
  ['Salmonella', /salmonel/i],
  ['E. coli', /\be\.? ?coli\b|escherichia|\bstec\b/i],
  ['Botulism risk', /botulin|botulism|\bc\.? bot\b/i],
  ['Cronobacter', /cronobacter/i],
  ['Cyclospora', /cyclospor/i],
  ['Hepatitis A', /hepatitis a\b/i],
  ['Norovirus', /norovirus/i],
  ['Staphylococcus', /staphylococc/i],
  ['Bacillus cereus', /\b(?:bacillus|b\.) cereus|cereulide/i],
  ['Mold', /\bmou?ldy?\b(?! inhibitor)/i],
  ['Mold toxin', /aflatoxin|patulin|mycotoxin|vomitoxin/i],
  [
    'Lead',
    /\b(?:of|for|elevated|leachable|excessive|high|with|contains?) lead\b(?! to)|\(lead\)|\blead (?:level|content|contamination)/i,
  ],
  ['Arsenic', /arsenic/i],
  ['Cadmium', /cadmium/i],
  ['Radioactive cesium', /cesium|\bcs-137/i],
  ['Pesticide', /pesticide/i],
  ['Histamine', /\bhistamine|scombro/i],
  ['Choking hazard', /choking hazard/i],
];

// These apply only when the reason names no contaminant and no allergen.
const PROCESS_HAZARDS = [
  ['Foreign material', /(?:foreign|extraneous) (?:material|object|matter|bod)/i],
  [
    'Temperature problem',
    /temperature (?:abuse|excursion)|not (?:held|stored|kept) at .{0,20}temperature/i,
  ],
  ['Underprocessed', /under-? ?process|(?:not|inadequately|improperly) (?:\w+ )?pasteurized/i],
  ['Unsanitary conditions', /[iu]nsanitary|rodent/i],
  ['Spoilage', /spoil/i],
];

const ALLERGENS = [
  ['milk', /(?<!(?:coconut|almond|soy|oat) )\b(?:milk|dairy|whey|casein(?:ate)?)\b(?! chocolate)/i],
  ['egg', /\beggs?\b/i],
  ['peanuts', /\bpeanuts?\b/i],
  [
    'tree nuts',
    /tree ?nuts?|almond|cashew|walnut|pecan|pistachio|hazelnut|macadamia|(?:pine|brazil) nut/i,
  ],
  ['soy', /\bsoy/i],
  ['wheat', /\bwheat\b/i],
  ['sesame', /sesame/i],
  ['fish', /\bfish\b|anchov/i],
  ['shellfish', /shellfish|crustacean|shrimp|\bcrab\b|lobster/i],
  ['sulfites', /sul(?:f|ph)ites?|sul(?:f|ph)ur dioxide/i],
  ['gluten', /\bgluten\b(?![ -]free)/i],
  ['food dye', /fd ?& ?c|\b(?:yellow|red|blue) (?:#|no\.?)? ?\d/i],
];

const UNDECLARED_VERB = '(?:declared?|list(?:ed)?|disclosed?|identif(?:y|ied))';
const UNDECLARED_PATTERN = new RegExp(
  `un-?d[ei]clared|allerg|(?:not|fail\\w* to) (?:\\w+ )?${UNDECLARED_VERB}\\b`,
  'i',
);
// A clause that names what is missing from the label. It ends where the explanation begins,
// since that often names the product and its declared ingredients.
const CLAUSE_END =
  '(?=\\.(?:\\s|$)|(?<!allergens?);| (?:in|on|due|because|but|from|as|which|that|was|were)\\b|$)';
const MISSING_INGREDIENT_PATTERNS = [
  new RegExp(`un-?d[ei]clared(.+?)${CLAUSE_END}`, 'gi'),
  new RegExp(`(?:not|fail\\w* to) (?:declare|list|disclose|identify)\\b(.+?)${CLAUSE_END}`, 'gi'),
  /\b(\w+(?:, \w+)*(?:,? and \w+)?)\)?,? (?:which |that |but it )?(?:is|are|was|were) (?:not (?:declared|listed)|undeclared)/gi,
];

const FRAGMENT_MATERIAL = '(metal|plastic|glass|rubber|wood)';
const FRAGMENT_NOUN = '(?:pieces?|fragments?|shavings?|particles?|shards?)';
const FRAGMENT_PATTERNS = [
  new RegExp(`\\b${FRAGMENT_MATERIAL} ${FRAGMENT_NOUN}`, 'i'),
  new RegExp(`${FRAGMENT_NOUN} of (?:[\\w,-]+ ){0,3}?${FRAGMENT_MATERIAL}\\b`, 'i'),
  new RegExp(`foreign (?:material|object|matter)s?[^.]{0,25}?\\b${FRAGMENT_MATERIAL}\\b`, 'i'),
];

const listMatchingLabels = (table, text) =>
  table.filter(([, pattern]) => pattern.test(text)).map(([label]) => label);

function labelUndeclaredAllergens(reason) {
  const clauses = MISSING_INGREDIENT_PATTERNS.flatMap((pattern) =>
    Array.from(reason.matchAll(pattern), (match) => match[1]),
  );
  const allergens = listMatchingLabels(ALLERGENS, clauses.join(' | '));
  if (allergens.length === 0) return null;
  if (allergens.length > MAX_LISTED_ALLERGENS) return 'Undeclared allergens';
  return `Undeclared ${allergens.join(', ')}`;
}

function labelFragments(reason) {
  const match = FRAGMENT_PATTERNS.map((pattern) => reason.match(pattern)).find(Boolean);
  return match ? `${capitalizeText(match[1].toLowerCase())} pieces` : null;
}

/** Returns a short name for the hazard in `reason`, or null when no rule is sure of one. */
export function getHazardLabel(reason) {
  const labels = [
    ...listMatchingLabels(CONTAMINANTS, reason),
    labelUndeclaredAllergens(reason),
    labelFragments(reason),
  ].filter(Boolean);
  if (labels.length > MAX_LABELS) return null;
  return labels.join(', ') || (listMatchingLabels(PROCESS_HAZARDS, reason)[0] ?? null);
}

/** Broader than the label: a missed allergen warning costs more than a needless one. */
export const mentionsUndeclaredAllergen = (reason) =>
  /allerg/i.test(reason) ||
  (UNDECLARED_PATTERN.test(reason) && listMatchingLabels(ALLERGENS, reason).length > 0);
