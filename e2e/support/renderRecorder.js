/**
 * Runs in the page before React loads. While `window.renderedComponents` is an array, it receives
 * the name of every component that renders, in the app and on the display.
 */
export function installRenderRecorder() {
  const PERFORMED_WORK_FLAG = 1;

  function recordSiblings(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const component = fiber.type?.render ?? fiber.type;
      if (
        typeof component === 'function' &&
        fiber.flags & PERFORMED_WORK_FLAG
      ) {
        window.renderedComponents.push(
          fiber.type.displayName ?? component.name,
        );
      }
      if (fiber.child !== fiber.alternate?.child) {
        recordSiblings(fiber.child);
      }
    }
  }

  window.renderedComponents = null;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, root) {
      if (window.renderedComponents) {
        recordSiblings(root.current);
      }
    },
  };
}

/** Returns the names of the components that render during `action` and the following frame. */
export async function recordRenders(page, action) {
  await page.evaluate(() => {
    window.renderedComponents = [];
  });
  await action();
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const names = window.renderedComponents;
    window.renderedComponents = null;
    return names;
  });
}
