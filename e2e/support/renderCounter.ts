import type { Page } from '@playwright/test';

export interface RenderedComponent {
  /** Minified in the production preview. */
  name: string;
  /** The testID of the component's first element and of that element's ancestors. */
  testIds: string[];
}

export interface RenderLog {
  commitCount: number;
  /** One entry for each time that a component rendered. */
  components: RenderedComponent[];
}

/** The fields of React's fiber node that React DevTools reads too. */
export interface Fiber {
  type: string | { name?: string; displayName?: string } | null;
  flags: number;
  stateNode: unknown;
  memoizedProps: Record<string, unknown> | null;
  alternate: Fiber | null;
  return: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

declare global {
  interface Window {
    renderLog?: RenderLog;
  }
}

/** Init script that poses as React DevTools, to which production builds report commits too. */
export function installRenderCounter(): void {
  const PERFORMED_WORK_FLAG = 1;

  function listTestIds(fiber: Fiber | null): string[] {
    while (fiber && !(fiber.stateNode instanceof Element)) fiber = fiber.child;
    const testIds = [];
    for (let node = fiber?.stateNode; node instanceof Element; node = node.parentElement) {
      const testId = node.getAttribute('data-testid');
      if (testId) testIds.push(testId);
    }
    return testIds;
  }

  function collectRenders(fiber: Fiber, log: RenderLog): void {
    if (fiber.flags & PERFORMED_WORK_FLAG && typeof fiber.type !== 'string') {
      const name = fiber.type?.displayName ?? fiber.type?.name ?? '';
      log.components.push({ name, testIds: listTestIds(fiber) });
    }
    // React reuses the children of a subtree in which nothing rendered.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) collectRenders(child, log);
  }

  Object.assign(window, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberUnmount() {},
      onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
        if (!window.renderLog) return;
        window.renderLog.commitCount++;
        collectRenders(root.current, window.renderLog);
      },
    },
  });
}

/** Returns what React rendered while `action` ran. */
export async function recordRenders(
  page: Page,
  action: () => Promise<unknown>,
): Promise<RenderLog> {
  await page.evaluate(() => (window.renderLog = { commitCount: 0, components: [] }));
  await action();
  return page.evaluate(() => {
    const log = window.renderLog as RenderLog;
    delete window.renderLog;
    return log;
  });
}
