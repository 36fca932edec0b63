import {createTemporaryDirectory} from '../../dev/testing/cleanup';
import {createMatterDirectory} from '../../dev/testing/matterDirectory';
import {Report} from '../report.js';
import {listFiles} from './listFiles.js';
import {readSource} from './readSource.js';

async function read(fileNames, indexLines, options) {
  const {directory} = await createMatterDirectory({
    ...Object.fromEntries(fileNames.map(name => [name, ''])),
    ...(indexLines && {'Index.csv': indexLines.join('\n')}),
  });
  const report = new Report();
  const files = listFiles(directory, report);
  const documents = await readSource(
    {
      files,
      prefixes: [],
      cacheDirectory: createTemporaryDirectory(),
      ...options,
    },
    report,
  );
  return {
    documents: documents.map(({file, ...document}) => ({
      ...document,
      file: file.relativePath,
    })),
    ...report,
  };
}

const containing = text => [expect.stringContaining(text)];

describe('without an index', () => {
  test('takes labels, titles and dates from the file names, in label order', async () => {
    const {documents} = await read([
      'C-10.pdf',
      'Volume 1/2019.03.04 C-2 Letter.PDF',
      'Briefs/Reply to C-2.pdf',
    ]);

    expect(documents).toEqual([
      {
        label: 'C-2',
        title: 'Letter',
        date: '2019-03-04',
        file: 'Volume 1/2019.03.04 C-2 Letter.PDF',
      },
      {label: 'C-10', title: 'Exhibit C-10', date: null, file: 'C-10.pdf'},
      {title: 'Reply to C-2', date: null, file: 'Briefs/Reply to C-2.pdf'},
    ]);
  });

  test('ignores the files of the operating system and Office', async () => {
    const result = await read([
      'C-1.pdf',
      '__MACOSX/C-1.pdf',
      '._C-1.pdf',
      '.DS_Store',
      'Thumbs.db',
      '~$Index.xlsx',
    ]);

    expect(result).toMatchObject({
      documents: [{file: 'C-1.pdf'}],
      errors: [],
      warnings: [],
    });
  });

  test.each([
    ['C-1-ENG.pdf', 'C-1-SPA.pdf'],
    ['C-1 (1).pdf', 'C-1.pdf'],
  ])('names both "%s" and "%s"', async (first, second) => {
    expect((await read([first, second])).errors).toEqual(
      containing(`"${first}" and "${second}"`),
    );
  });

  test('refuses a PDF without a label', async () => {
    expect((await read(['Letter.pdf'])).errors).toEqual(
      containing('"Letter.pdf" has no exhibit number'),
    );
  });

  test('does not take a spreadsheet exhibit for the index', async () => {
    const {warnings} = await read(['C-1.pdf', 'C-2 Price list.xlsx']);

    expect(warnings).toEqual(containing('"C-2 Price list.xlsx" is not a PDF'));
  });

  test('reports the gaps in the numbering', async () => {
    const {warnings} = await read([
      'C-1.pdf',
      'C-3a.pdf',
      'C-7.pdf',
      'R-1.pdf',
    ]);

    expect(warnings).toEqual(['The numbering skips C-2 and C-4 to C-6.']);
  });
});

describe('with an index', () => {
  test("prefers the index's title and date to the file name's", async () => {
    const {documents} = await read(
      ['2018.01.01 C-01 Scan.pdf'],
      ['Exhibit,Title,Date', 'C-1,Contract,undated'],
    );

    expect(documents).toMatchObject([
      {label: 'C-1', title: 'Contract', date: null},
    ]);
  });

  test.each([
    'C-1-ÉS.pdf',
    'c-1-és',
    'Exhibits\\C-1-ÉS.pdf',
    'D:\\Case\\Exhibits\\C-1-ÉS.pdf',
  ])('uses the file that the index names as "%s"', async fileName => {
    const result = await read(
      ['Exhibits/C-1-ENG.pdf', 'Exhibits/C-1-E\u0301S.pdf'],
      ['Exhibit,File', `C-1,${fileName}`],
    );

    expect(result).toMatchObject({
      documents: [{file: 'Exhibits/C-1-ÉS.pdf'}],
      errors: [],
    });
  });

  test('warns of a named file that has another label', async () => {
    const {warnings} = await read(['C-2.pdf'], ['Exhibit,File', 'C-1,C-2.pdf']);

    expect(warnings).toEqual(
      containing('C-1 uses "C-2.pdf", whose name says C-2'),
    );
  });

  test('reports every row without a file', async () => {
    const {errors} = await read([], ['Exhibit,File', 'C-1,', 'C-2,b.pdf']);

    expect(errors).toEqual([
      ...containing('row 2: there is no PDF for C-1'),
      ...containing('row 3: there is no PDF "b.pdf"'),
    ]);
  });

  test('reports a label that has two rows', async () => {
    const {errors} = await read(
      ['C-1.pdf'],
      ['Exhibit,Title', 'C-1,Contract', 'C-001,Letter'],
    );

    expect(errors).toEqual(
      containing('("Index.csv", row 2) and ("Index.csv", row 3)'),
    );
  });

  test('includes and reports a labelled file without a row', async () => {
    const result = await read(
      ['C-1.pdf', 'C-2.pdf'],
      ['Exhibit,Title', 'C-1,Contract'],
    );

    expect(result).toMatchObject({
      documents: [{label: 'C-1'}, {label: 'C-2'}],
      warnings: containing('"C-2.pdf" is not in the index'),
    });
  });

  test('lists an omitted row, which is neither an error nor a gap', async () => {
    const result = await read(
      ['C-2.pdf'],
      ['Exhibit,Title', 'C-1,Intentionally omitted', 'C-2,Letter'],
    );

    expect(result).toMatchObject({errors: [], warnings: []});
    expect(result.notices).toContain(
      'C-1 is marked "Intentionally omitted" ("Index.csv", row 2).',
    );
  });

  test('leaves out the file of a withdrawn exhibit', async () => {
    const result = await read(
      ['C-1.pdf'],
      ['Exhibit,Title,Status', 'C-1,Letter,Withdrawn'],
    );

    expect(result).toMatchObject({
      documents: [],
      warnings: containing('"C-1.pdf" was left out'),
    });
  });

  test('asks which of two indexes to use', async () => {
    await expect(read(['Old index.xlsx'], ['Exhibit,Title'])).rejects.toThrow(
      '--index-file',
    );
  });
});

describe('a date column', () => {
  function readDates(dateTexts, options) {
    const labels = dateTexts.map((_, index) => `C-${index + 1}`);
    return read(
      labels.map(label => `${label}.pdf`),
      [
        'Exhibit;Date',
        ...labels.map((label, index) => `${label};${dateTexts[index]}`),
      ],
      options,
    );
  }

  test.each([
    ['25/03/2019', '2019-03-04'],
    ['03/25/2019', '2019-04-03'],
  ])('has the order that "%s" proves', async (proof, date) => {
    expect((await readDates(['04/03/2019', proof])).documents[0].date).toBe(
      date,
    );
  });

  test('needs --date-order if no row proves the order', async () => {
    const {errors} = await readDates([
      '4 March 2019',
      '04/03/2019',
      '05/05/2019',
    ]);

    expect(errors).toEqual([
      expect.stringMatching(/row 3: "04\/03\/2019" .* --date-order/),
    ]);
  });

  test('needs --date-order if rows prove both orders', async () => {
    const {errors} = await readDates([
      '04/03/2019',
      '25/03/2019',
      '03/25/2019',
    ]);

    expect(errors).toEqual(containing('The other dates disagree'));
  });

  test('follows --date-order', async () => {
    expect(
      (await readDates(['04/03/2019'], {dateOrder: 'mdy'})).documents[0].date,
    ).toBe('2019-04-03');
  });

  test.each([
    ['30 February 2019', 'row 2: "30 February 2019" is not a date'],
    ['43528', 'format the column as dates'],
  ])('reports "%s"', async (dateText, message) => {
    expect((await readDates([dateText])).errors).toEqual(containing(message));
  });
});
