/** Why the Viewer moved to a page. The cause decides whether a live display follows. */
export const NavigationCause = Object.freeze({
  GO_TO: 'goTo',
  PAGE_TURN: 'pageTurn',
  STOP: 'stop',
  /** A stop whose exhibit has since been replaced or withdrawn. */
  UNCONFIRMED_STOP: 'unconfirmedStop',
  /** A tap on a row of Exhibits, Chronology or Shown today. */
  EXHIBIT_LIST: 'exhibitList',
  /** A tap on a citation on the open page. */
  CITATION: 'citation',
  CITED_IN: 'citedIn',
  SEARCH_RESULT: 'searchResult',
  NOTE: 'note',
  BACK: 'back',
  EXTERNAL_LINK: 'externalLink',
  RESTORE: 'restore',
});
