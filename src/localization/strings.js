import account from './en/account';
import app from './en/app';
import bundleImport from './en/bundleImport';
import chronology from './en/chronology';
import citations from './en/citations';
import clock from './en/clock';
import common from './en/common';
import download from './en/download';
import hearingList from './en/hearingList';
import lateDocuments from './en/lateDocuments';
import licence from './en/licence';
import lock from './en/lock';
import markup from './en/markup';
import matter from './en/matter';
import matters from './en/matters';
import notes from './en/notes';
import ocr from './en/ocr';
import presenter from './en/presenter';
import search from './en/search';
import settings from './en/settings';
import sharePage from './en/sharePage';
import sharing from './en/sharing';
import viewer from './en/viewer';

export default {
  account,
  app,
  bundleImport,
  chronology,
  citations,
  clock,
  common,
  download,
  hearingList,
  licence,
  lock,
  markup,
  lateDocuments,
  matter,
  matters,
  ocr,
  search,
  notes,
  settings,
  sharing,
  presenter,
  sharePage,
  viewer,
};
