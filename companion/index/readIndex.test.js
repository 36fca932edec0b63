import path from 'node:path';
import ExcelJS from 'exceljs';
import {createMatterDirectory} from '../../dev/testing/matterDirectory';
import {Report} from '../report.js';
import {readIndex} from './readIndex.js';

const EXPECTED_ROWS = [
  {label: 'C-1', title: 'Contract, signed', dateText: '2019-03-04'},
  {label: 'R-7', title: 'Société', dateText: ''},
];

async function read(content, name = 'Index.csv') {
  const {directory} = await createMatterDirectory({[name]: content});
  const report = new Report();
  const rows = await readIndex(
    {path: path.join(directory, name), name},
    report,
  );
  return {rows, ...report};
}

function readWorkbook(sheets, editWorkbook) {
  const workbook = new ExcelJS.Workbook();
  Object.entries(sheets).forEach(([name, rows]) =>
    workbook.addWorksheet(name).addRows(rows),
  );
  editWorkbook?.(workbook);
  return read(workbook.xlsx.writeBuffer(), 'Index.xlsx');
}

describe('a CSV index', () => {
  test.each([
    [
      'commas',
      'Exhibit,Title,Date\nC-1,"Contract, signed",2019-03-04\nR-7,Société,',
    ],
    [
      'semicolons, a BOM and CRLF',
      '\ufeffExhibit;Title;Date\r\nC-1;Contract, signed;2019-03-04\r\nR-7;Société;\r\n',
    ],
    [
      'tabs in UTF-16',
      Buffer.from(
        '\ufeffExhibit\tTitle\tDate\nC-1\tContract, signed\t2019-03-04\nR-7\tSociété\t',
        'utf16le',
      ),
    ],
    [
      'a caption, blank rows and section rows',
      'Acme, Inc. v Borealis, Ltd\n\nExhibit;Title;Date\nPart 1: Factual Exhibits\nC-1;Contract, signed;2019-03-04\n;;\nR-7;Société;',
    ],
    [
      'extra columns in any order, case and spacing',
      'No.; DOCUMENT  DATE ;Author;description;EXHIBIT NO.\n1;2019-03-04;Ann; Contract,  signed ;c 001\n2;;Bo;Socie\u0301te\u0301;Exhibit R–7',
    ],
    [
      'a second list with other columns',
      'Exhibit;Title;Date\nC-0001-ENG;Contract, signed;2019-03-04\nDate;Ref;Title\n;R-7;Société',
    ],
  ])('may have %s', async (_, content) => {
    expect(await read(content)).toMatchObject({
      rows: EXPECTED_ROWS,
      errors: [],
    });
  });

  test.each([
    'Exhibit,Title,Date,File',
    'Exhibit No.,Description,Document Date,Filename',
    'Ex.,Doc. Name,Date (dd/mm/yyyy),File name',
    'No.,Document Description,Date,File',
    'Ref,Title,Date,File',
    'Label,Title,Date,File',
  ])('may have the headers %s', async header => {
    const {rows} = await read(`${header}\nC-1,Contract,2019,a.pdf`);

    expect(rows).toMatchObject([
      {label: 'C-1', title: 'Contract', dateText: '2019', fileName: 'a.pdf'},
    ]);
  });

  test('does not take an exhibit for a header', async () => {
    const {rows} = await read('Exhibit,Title,Confidential\nC-1,Document,No');

    expect(rows).toMatchObject([{label: 'C-1', title: 'Document'}]);
  });

  test('counts the rows without a label', async () => {
    const {notices} = await read(
      'Exhibit,Title\nFactual Exhibits\nC-1,Contract\n,Legal Authorities',
    );

    expect(notices).toContain('Skipped 2 rows without an exhibit number.');
  });

  test.each([
    [
      'an unreadable label',
      'Exhibit,Title\n\nC-4.1,Annex',
      '"Index.csv", row 3: "C-4.1" is not an exhibit number',
    ],
    [
      'a label without a prefix',
      'Exhibit,Title\nExhibit 4,Annex',
      'row 2: "Exhibit 4" is not',
    ],
    [
      'an unquoted delimiter',
      'Exhibit,Title\nC-1,Contract, signed',
      'row 2 has more cells',
    ],
  ])('names the row with %s', async (_, content, message) => {
    expect((await read(content)).errors).toEqual([
      expect.stringContaining(message),
    ]);
  });

  test.each([
    [
      'a Windows-1252 accent in a title',
      Buffer.from('Exhibit,Title\nC-1,Société', 'latin1'),
      /row 2: .* Save the index as "CSV UTF-8"/,
    ],
    [
      'a Windows-1252 dash in a date',
      Buffer.from('Exhibit,Date\nC-1,23\x9625 May 2016', 'latin1'),
      /row 2: .* Save the index as "CSV UTF-8"/,
    ],
    [
      'an unclosed quotation mark',
      'Exhibit,Title\nC-1,"Contract\nC-2,Letter',
      'row 2: a quotation mark',
    ],
    ['no header', 'C-1,Contract', 'no row of column headings'],
  ])('is refused if it has %s', async (_, content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });

  test.each([
    ['Intentionally omitted', true],
    ['[Withdrawn]', true],
    ['Withdrawn on 4 March 2020', true],
    ['Letter (withdrawn)', true],
    ['Withdrawn offer of settlement', false],
    ['Letter with rights reserved', false],
  ])('takes the title "%s" for an omission: %s', async (title, isOmitted) => {
    const {rows} = await read(`Exhibit,Title\nC-1,${title}`);

    expect(rows[0].omissionText).toBe(isOmitted ? title : null);
  });
});

describe('an Excel index', () => {
  const HEADER = ['Exhibit', 'Title', 'Date'];
  const DATE = new Date(Date.UTC(2019, 2, 4));

  test('may have date cells, rich text, hyperlinks, formulas and merged section rows', async () => {
    const rows = [
      HEADER,
      ['Volume 1'],
      [
        {text: 'C-1', hyperlink: 'C-1.pdf'},
        {richText: [{text: 'Contract, '}, {text: 'signed'}]},
        DATE,
      ],
      [{formula: '"R-"&7', result: 'R-7'}, 'Société'],
    ];

    const result = await readWorkbook({Index: rows}, workbook =>
      workbook.getWorksheet(1).mergeCells('A2:C2'),
    );

    expect(result).toMatchObject({rows: EXPECTED_ROWS, errors: []});
  });

  test('gives a date cell no day that its format does not show', async () => {
    const {rows} = await readWorkbook(
      {Index: [HEADER, ['C-1', 'Report', DATE]]},
      workbook => {
        workbook.getWorksheet(1).getCell('C2').numFmt = 'mmm-yy';
      },
    );

    expect(rows[0].dateText).toBe('2019-03');
  });

  test('is read from every visible sheet', async () => {
    const sheets = {
      Claimant: [HEADER, ['C-1']],
      Draft: [HEADER, ['C-2']],
      Respondent: [HEADER, ['R-1']],
    };

    const {rows} = await readWorkbook(sheets, workbook => {
      workbook.getWorksheet('Draft').state = 'hidden';
    });

    expect(rows.map(row => row.location)).toEqual([
      '"Index.xlsx", sheet "Claimant", row 2',
      '"Index.xlsx", sheet "Respondent", row 2',
    ]);
  });

  test.each([
    ['Index.xlsx', 'damaged or has a password'],
    ['Index.xls', 'Save it as an Excel workbook'],
  ])('is refused if %s is not a workbook', async (name, message) => {
    await expect(read('text', name)).rejects.toThrow(message);
  });
});

test('a reserved or withdrawn objection does not withdraw its exhibit', async () => {
  const {rows} = await read(
    'Exhibit,Title,Objections\nC-1,Contract,Reserved\nC-2,Letter,Withdrawn',
  );

  expect(rows.map(row => row.omissionText)).toEqual([null, null]);
});
