export {findCitations} from './citation/findCitations.js';
export {parseGoTo} from './citation/goTo.js';
export {
  createCitationContent,
  formatCitation,
  parseCitationLink,
} from './citation/link.js';
