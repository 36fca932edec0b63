// Builds the directories of PDFs and indexes on which the companion's tests run.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {degrees, PDFDocument, PDFString, StandardFonts} from '@cantoo/pdf-lib';
import {createTemporaryDirectory} from './cleanup';

const PAGE_SIZE = [600, 800];
const TEXT_STYLE = {x: 100, y: 600, size: 10, lineHeight: 20};

/**
 * Returns a PDF with one of `pageTexts` on each page, in `TEXT_STYLE` and Times.
 * @param {(page: object, pdf: object) => void} [editPage] Called with each pdf-lib page.
 */
export async function createTextPdf(pageTexts, editPage) {
  const pdf = await PDFDocument.create({updateMetadata: false});
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const text of pageTexts) {
    const page = pdf.addPage(PAGE_SIZE);
    page.setFont(font);
    page.drawText(text, TEXT_STYLE);
    editPage?.(page, pdf);
  }
  return pdf.save();
}

export function rotatePage(page, angle) {
  page.setRotation(degrees(angle));
}

export function addAnnotation(page, annotation) {
  const {context} = page.doc;
  page.node.addAnnot(
    context.register(
      context.obj({Type: 'Annot', Rect: [100, 597, 300, 610], ...annotation}),
    ),
  );
}

/** Adds a link over the first line of text: to a `uri`, or to a `file` at `pageIndex`. */
export function addLink(page, {uri, file, pageIndex = 0}) {
  addAnnotation(page, {
    Subtype: 'Link',
    A: uri
      ? {S: 'URI', URI: PDFString.of(uri)}
      : {S: 'GoToR', F: PDFString.of(file), D: [pageIndex, 'Fit']},
  });
}

/** Writes `files`, an object from relative paths to contents or their promises. */
export async function writeFiles(directory, files) {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, await content);
  }
}

/** Returns a new `directory` with `files`, and an `outputPath` in an empty directory. */
export async function createMatterDirectory(files) {
  const directory = path.join(createTemporaryDirectory(), 'Acme v Borealis');
  mkdirSync(directory);
  await writeFiles(directory, files);
  return {
    directory,
    outputPath: path.join(createTemporaryDirectory(), 'matter.adduce'),
  };
}

export function readJsonFile(...segments) {
  return JSON.parse(readFileSync(path.join(...segments), 'utf8'));
}
