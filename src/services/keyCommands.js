import NativeKeyCommands from '../../specs/NativeKeyCommands';

export function createKeyCommands() {
  const subscriptions = new Set();
  return {
    subscribe(listener) {
      const subscription = NativeKeyCommands.onKeyCommand(listener);
      subscriptions.add(subscription);
      NativeKeyCommands.setEnabled(true);
      return () => {
        subscription.remove();
        subscriptions.delete(subscription);
        NativeKeyCommands.setEnabled(subscriptions.size > 0);
      };
    },
  };
}
