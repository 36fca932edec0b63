import {parseGoTo} from './citation.js';
import {filterExhibits, listPrefixes} from './exhibitFilter.js';

const MAX_SUGGESTIONS = 5;

/**
 * Reads the Go to field against the matter's `exhibits`.
 * @returns {{target: object|null, suggestions: object[], isMissing: boolean}} `target` is what Enter
 *   opens, and is never a guess. It and each suggestion are `{exhibit, page}`. `isMissing` is true
 *   for a well-formed label that the matter lacks.
 */
export function resolveGoTo(text, {exhibits, openExhibit}) {
  const reference = parseGoTo(text, {prefixes: listPrefixes(exhibits)});
  const page = reference?.page ?? 1;
  if (reference && !reference.label) {
    const target = {exhibit: openExhibit, page};
    return {target, suggestions: [target], isMissing: false};
  }
  const matches = filterExhibits(exhibits, text);
  const suggestions = matches
    .slice(0, MAX_SUGGESTIONS)
    .map(exhibit => ({exhibit, page}));
  if (!reference) {
    const target = matches.length === 1 ? suggestions[0] : null;
    return {target, suggestions, isMissing: false};
  }
  const exhibit = exhibits.find(({label}) => label === reference.label);
  return {
    target: exhibit ? {exhibit, page} : null,
    suggestions,
    isMissing: !exhibit,
  };
}
