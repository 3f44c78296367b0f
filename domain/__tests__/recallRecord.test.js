import { buildRecall } from '../../test/builders';
import { getOfficialNumber } from '../recallRecord';

test.each(['', 'N/A'])('reports numbered %j get distinct keys that are not shown', (number) => {
  const recalls = ['Bread', 'Rolls'].map((name) =>
    buildRecall({ recall_number: number, event_id: '7', product_description: name }),
  );
  expect(recalls[0].recallNumber).not.toBe(recalls[1].recallNumber);
  expect(recalls.map(getOfficialNumber)).toEqual([null, null]);
});

test.each(['02121207', '20270230', '', undefined])('the date %j becomes null', (date) => {
  expect(buildRecall({ recall_initiation_date: date }).initiationDate).toBeNull();
});

test.each([
  ['Joe\u0019s\tsalsa\u0007', 'Joe’s salsa'],
  ['Jalapen¿o  Crunch¿ bar', 'Jalapeno Crunch bar'],
])('the text %j is cleaned to %j', (text, expectedText) => {
  expect(buildRecall({ product_description: text }).productDescription).toBe(expectedText);
});

test('more_code_info continues code_info, also inside a number', () => {
  expect(buildRecall({ code_info: 'Lot 37', more_code_info: '26' }).codeInfo).toBe('Lot 3726');
});
