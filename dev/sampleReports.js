import { appendCheckDigit } from '../domain/barcode';
import { buildReport, formatReportDate } from '../test/builders';

// Every firm, product and code here is invented.

const LISTERIA = 'May be contaminated with Listeria monocytogenes.';
const SALMONELLA = 'Product has the potential to be contaminated with Salmonella.';

export const SAMPLE_BARCODES = [
  { code: '012345678905', description: 'Open Class I recall, printed in groups' },
  { code: '098765432105', description: 'No recall. Name it “Marlow’s Peanut Butter”' },
  { code: '024680135791', description: 'Closed recall, printed as ten digits' },
  { code: '04252614', description: 'UPC-E, Class II with an allergen' },
  { code: '036925814705', description: 'A code list of 32,600 characters' },
  { code: '055544433326', description: 'Second in “code,code”: only the snapshot finds it' },
  { code: '211636004991', description: 'Store label with an open recall' },
  { code: '254321003497', description: 'Store label with no recall' },
];

const buildLotList = () =>
  Array.from(
    { length: 1300 },
    (_, index) => `Lot GV${4100 + index} best by ${(index % 12) + 1}/15/28`,
  )
    .join('; ')
    .slice(0, 32500);

// Description, firm, reason, and the fields that differ from an open Class I report.
const listDetailedRows = () => [
  [
    'Hollow Creek Sharp Cheddar Cheese, 8 oz, UPC 0 12345 67890 5. Keep refrigerated.',
    'Hollow Creek Dairy LLC',
    LISTERIA,
    {
      event_id: '88001',
      code_info: 'Lots 2231 and 2232, best by 03/14',
      distribution_pattern: 'IL, IN, MI, OH, WI',
    },
  ],
  [
    'HOLLOW CREEK PEPPER JACK CHEESE 8 OZ\tUPC 012345678912',
    'Hollow Creek Dairy LLC',
    LISTERIA,
    { event_id: '88001' },
  ],
  [
    'Hollow Creek Colby Cheese Cubes; 12 oz bag; UPC:012345678929',
    'Hollow Creek Dairy LLC',
    LISTERIA,
    { event_id: '88001' },
  ],
  [
    'Nonna Pia Four Cheese Ravioli, frozen, 20 oz bag',
    'Pia Pasta Co.',
    'Product contains egg, which is not declared on the label.',
    { classification: 'Class II' },
  ],
  [
    'Fizzwell Cream Soda 12 fl oz can, UPC 0 425261 4',
    'Fizzwell Bottling, Inc.',
    'Undeclared milk.',
    { classification: 'Class II', code_info: 'MAR1528 FW2' },
  ],
  [
    'GREEN VALE FROZEN SWEET PEAS NET WT 16 OZ (454g) packed in poly bags, 12 bags per case. Distributed by Green Vale Foods. Also sold as Green Vale Garden Peas, Green Vale Petite Peas and in the Green Vale Mixed Vegetables family pack, in retail and food service sizes. Keep frozen. UPC 36925 81470',
    'Green Vale Foods',
    'The firm was notified by its supplier that peas used in these products were processed on a line where routine environmental sampling found Listeria monocytogenes, an organism which can cause serious and sometimes fatal infections in young children, frail or elderly people, and others with weakened immune systems.',
    {
      code_info: buildLotList(),
      more_code_info: '; all other lots packed that week',
      distribution_pattern:
        'AL, AR, AZ, CA, CO, CT, DE, FL, GA, IA, ID, IL, IN, KS, KY, LA, MA, MD, ME, MI, MN, MO and Canada',
    },
  ],
  [
    'Sunward Trail Mix, 6 oz and 12 oz pouches',
    'Sunward Snacks',
    'Undeclared cashews and soy.',
    { code_info: `UPC 055544433319,${SAMPLE_BARCODES[5].code} All lots` },
  ],
  [
    'Deli Chicken-Free Pasta Salad, sold by weight with scale label 2-11636-XXXXX',
    'Corner Market Stores',
    SALMONELLA,
    { code_info: 'Sell by dates through the 14th' },
  ],
  [
    "Marlow's Peanut Butter Cups, 5 oz pouch",
    'Marlow Foods Inc.',
    'Undeclared almonds',
    { classification: 'Class II' },
  ],
  [
    'Marlow\u0019s Creamy Peanut Butter Spread, 5 lb tub',
    'Marlow Foods Inc.',
    'Label states the wrong net weight.',
    { classification: 'Class III', status: 'Completed' },
  ],
  [
    'Valle Verde Fresh Cheese, 12 oz, UPC 24680-13579',
    'Valle Verde Creamery',
    SALMONELLA,
    { status: 'Terminated', termination_date: formatReportDate(3) },
  ],
  [
    'Carley s Oatmeal Cookie¿ 10 ct',
    'Carley s Bakehouse',
    'Small pieces of blue plastic were found in the product.',
    { classification: 'Not Yet Classified', recall_number: 'N/A', code_info: '' },
  ],
  [
    'Isla Pina Colada Mix 1 L, Batch 0123456780. Questions: 800-555-0142',
    'Isla Beverages',
    'Bottles may swell.',
    { classification: 'Class III', recall_initiation_date: '02121207', product_quantity: '' },
  ],
];

const FIRMS = [
  'Daybreak',
  'Trailhead',
  'Blue Heron',
  'Old Mill',
  'Tidewater',
  'Juniper Hill',
  'Red Kettle',
];
const PRODUCTS = [
  'Cream Cheese Spread',
  'Cheese Crackers',
  'Tomato Basil Soup',
  'Macaroni & Cheese',
  'Ground Cinnamon',
  'String Cheese',
  'Baby Spinach',
  'Cheese Pizza',
  'Dark Chocolate Bar',
  'Cottage Cheese',
  'Smoked Salmon',
  'Goat Cheese Log',
];
const REASONS = [
  ['Class II', 'Foreign material: metal fragments.'],
  ['Class I', SALMONELLA],
  ['Class I', 'UNDECLARED PEANUTS DUE TO A PACKAGING MIX-UP'],
  ['Class II', 'Elevated levels of lead.'],
  ['Class III', 'The nutrition panel understates the sodium content of one serving.'],
  ['Class I', 'Potential contamination with E. coli O157:H7'],
  ['Class II', 'Label does not declare wheat or sesame.'],
  ['Class I', LISTERIA],
  ['Class II', 'Held at an improper temperature during transport.'],
];
const CODE_PRINTERS = [
  (code) => `, UPC ${code}`,
  () => '',
  (code) => ` UPC ${code.replace(/(\d)(\d{5})(\d{5})(\d)/, '$1 $2 $3 $4')}`,
  (code) => `; UPC# ${code.slice(1, 6)}-${code.slice(6, 11)}`,
  (code) => `. Case GTIN ${appendCheckDigit(`10${code.slice(0, 11)}`)}`,
];
const GENERATED_ROW_COUNT = 48;

function generateRow(_, index) {
  const pickValue = (values) => values[index % values.length];
  const [classification, reason] = pickValue(REASONS);
  const name = `${pickValue(FIRMS)} ${pickValue(PRODUCTS)}, ${4 + (index % 13)} oz`;
  const code = appendCheckDigit(`0${70001 + (index % FIRMS.length)}${10000 + index}`);
  return [
    (index % 4 === 0 ? name.toUpperCase() : name) + pickValue(CODE_PRINTERS)(code),
    `${pickValue(FIRMS)} Foods, Inc.`,
    reason,
    {
      classification,
      status: index < 10 ? 'Ongoing' : 'Terminated',
      code_info: `Lot ${5200 + 17 * index}`,
      distribution_pattern: 'Nationwide',
    },
  ];
}

export function createSampleReports() {
  const rows = [...listDetailedRows(), ...Array.from({ length: GENERATED_ROW_COUNT }, generateRow)];
  return rows.map(([description, firm, reason, fields], index) =>
    buildReport({
      ageDays: 6 + Math.floor((index * index) / 4),
      recall_number: `S-${1001 + index}-SAMPLE`,
      product_description: description,
      recalling_firm: firm,
      reason_for_recall: reason,
      ...fields,
    }),
  );
}

/** Returns a new report for the sample barcode that has no recall. */
export const createNewSampleReport = () =>
  buildReport({
    ageDays: 0,
    recall_number: 'S-2001-SAMPLE',
    product_description: `Marlow's Creamy Peanut Butter, 16 oz jar, UPC ${SAMPLE_BARCODES[1].code}`,
    recalling_firm: 'Marlow Foods Inc.',
    reason_for_recall: SALMONELLA,
    code_info: 'Lots 1274 to 2140',
  });
