export {findCitations} from './citation/findCitations.js';
export {parseGoTo} from './citation/goTo.js';
export {
  formatCitation,
  formatCitationLink,
  parseCitationLink,
} from './citation/link.js';
