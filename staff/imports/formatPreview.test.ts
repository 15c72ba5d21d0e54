import { planCsv } from '../../tests/support/staff/importPlans';
import { formatPreview } from './formatPreview';

it('previews the columns, the rows and their counts', () => {
  const lines = ['店舗名,住所,特典,担当,,', 'A,萩市1,5%引き,,,新規', 'B,萩市2,,', 'C,萩市3,,'];
  expect(formatPreview(planCsv('shops', lines), '2027-01-08').split('\n')).toEqual([
    'Columns, from row 1: name=店舗名, address=住所, benefitText=特典',
    'Columns not read: 担当, F (no heading)',
    'Rows read: 3',
    '',
    'New:',
    '  Row 2: A | 萩市 | 5%引き',
    '',
    'Refused:',
    '  Rows 3, 4: 特典 is empty. Fill it in, or pass --column benefitText=<heading> or --default benefitText=<value>.',
    '',
    '1 new, 0 changed, 0 unchanged, 2 refused',
  ]);
});

it('previews the numbers of new rows that ended before today', () => {
  const lines = ['行事名,開催日,住所,ポイント', 'A,2026/1/15,萩市1,5', 'B,2027/1/8,萩市1,5'];
  expect(formatPreview(planCsv('events', lines), '2027-01-08')).toContain(
    'already ended (check the year):\n  2\n',
  );
});
