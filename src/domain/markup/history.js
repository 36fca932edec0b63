/**
 * @typedef {{added: object[], removed: object[]}} Edit Markings that one step added and removed.
 * @typedef {{undo: Edit[], redo: Edit[]}} History
 */

const MAX_STEP_COUNT = 200;

export const EMPTY_HISTORY = Object.freeze({undo: [], redo: []});

export function recordEdit(history, edit) {
  return {undo: [...history.undo, edit].slice(-MAX_STEP_COUNT), redo: []};
}

/**
 * Reverses the last edit of the stack `direction` ('undo' or 'redo') and moves the reversal to the
 * other stack. A deleted id is never used again, so `copyMarkup` gives each restored marking a new
 * one, and the remaining edits are changed to refer to the copy.
 * @returns {{edit: Edit, history: History}}
 */
export function reverseLastEdit(history, direction, copyMarkup) {
  const {added, removed} = history[direction].at(-1);
  const copiesById = new Map(
    removed.map(markup => [markup.id, copyMarkup(markup)]),
  );
  const edit = {added: [...copiesById.values()], removed: added};
  const remainingEdits = history[direction].slice(0, -1).map(earlierEdit => ({
    ...earlierEdit,
    added: earlierEdit.added.map(markup => copiesById.get(markup.id) ?? markup),
  }));
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  return {
    edit,
    history: {
      [direction]: remainingEdits,
      [opposite]: [...history[opposite], edit],
    },
  };
}
