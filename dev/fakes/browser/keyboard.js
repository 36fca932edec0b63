const PLAIN_KEYS = [
  ...['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'],
  ...['PageUp', 'PageDown', 'Escape', 'b', 'h', 'n', 'p', 'g', 'f', '.'],
];
const COMMAND_KEYS = ['g', 'f'];

export function forwardKeyEvents(keyCommands) {
  window.addEventListener('keydown', handleKeyDown, {capture: true});

  function handleKeyDown(event) {
    const hasCommandModifier = event.metaKey || event.ctrlKey;
    const isCommand = hasCommandModifier
      ? COMMAND_KEYS.includes(event.key)
      : PLAIN_KEYS.includes(event.key) &&
        !document.activeElement.matches('input, textarea');
    if (isCommand && !event.altKey) {
      event.preventDefault();
      keyCommands.pressKey(event.key, {hasCommandModifier});
    }
  }
}
