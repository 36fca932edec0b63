import {useSyncExternalStore} from 'react';
import {createRoot} from 'react-dom/client';
import {DISPLAYS} from '../externalDisplay';

/** Copies react-native-web's rules, now and whenever the window's content changes. */
function mirrorStylesheet(displayDocument) {
  const {sheet} = document.getElementById('react-native-stylesheet');
  const style = displayDocument.getElementById('mirrored-stylesheet');
  let ruleCount = 0;
  function copyRules() {
    if (sheet.cssRules.length !== ruleCount) {
      ruleCount = sheet.cssRules.length;
      style.textContent = Array.from(sheet.cssRules, rule => rule.cssText).join(
        '\n',
      );
    }
  }
  copyRules();
  const observer = new MutationObserver(copyRules);
  observer.observe(displayDocument.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
  return () => observer.disconnect();
}

/** Subscribes as the adapter's root does, so that both render with the same priority. */
function DisplayRoot({externalDisplay: {subscribeToElement, getElement}}) {
  return useSyncExternalStore(subscribeToElement, getElement);
}

/** Shows the fake external display in a second browser window, with a React root of its own. */
export function createDisplayWindow(externalDisplay) {
  let attachment = null;

  function detach() {
    attachment?.release();
    attachment = null;
  }

  function disconnect() {
    attachment?.displayWindow.close();
    detach();
  }

  /** display.html calls this repeatedly, so the display stays connected across a reload. */
  function attach(displayWindow) {
    if (attachment || displayWindow.closed) {
      return;
    }
    const root = createRoot(displayWindow.document.getElementById('root'));
    const stopMirroring = mirrorStylesheet(displayWindow.document);
    root.render(<DisplayRoot externalDisplay={externalDisplay} />);
    const reportSize = () =>
      externalDisplay.connect({
        name: displayWindow.name,
        width: displayWindow.innerWidth,
        height: displayWindow.innerHeight,
        scale: displayWindow.devicePixelRatio,
      });
    displayWindow.onresize = reportSize;
    displayWindow.onpagehide = detach;
    attachment = {
      displayWindow,
      release() {
        displayWindow.onresize = null;
        displayWindow.onpagehide = null;
        stopMirroring();
        root.unmount();
        externalDisplay.disconnect();
      },
    };
    reportSize();
  }

  // An app that is terminated draws nothing, and does not observe a disconnection.
  window.addEventListener('pagehide', () => {
    const container = attachment?.displayWindow.document.getElementById('root');
    container?.replaceWith(container.cloneNode());
  });

  return {
    attach,
    disconnect,
    isConnected: () => attachment !== null,
    connect(aspectRatio) {
      disconnect();
      const {name, width, height} = DISPLAYS[aspectRatio];
      window.open('/display.html', name, `width=${width},height=${height}`);
    },
  };
}
