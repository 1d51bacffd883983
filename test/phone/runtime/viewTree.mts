import { createStub } from './nativeModules.mjs';

function listDescendants(view) {
  return view.children.flatMap((child) => [child, ...listDescendants(child)]);
}

export function getViewText(view): string {
  return listDescendants(view)
    .filter(({ type }) => type === 'RCTRawText')
    .map(({ props }) => props.text)
    .join('');
}

function cloneView(view, children, changedProps = {}) {
  return { ...view, children, props: { ...view.props, ...changedProps } };
}

/** Stands in for Fabric's UI manager. It keeps the views that React commits, without layout. */
export function createViewTree() {
  const root = { children: [] };
  let dispatchEvent;

  const uiManager = createStub(
    {
      createNode: (tag, type, _rootTag, props, fiber) => ({
        tag,
        type,
        props,
        fiber,
        children: [],
      }),
      cloneNodeWithNewChildren: (view) => cloneView(view, []),
      cloneNodeWithNewProps: (view, props) => cloneView(view, view.children, props),
      cloneNodeWithNewChildrenAndProps: (view, props) => cloneView(view, [], props),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (children, child) => children.push(child),
      completeRoot: (_rootTag, children) => (root.children = children),
      registerEventHandler: (handler) => (dispatchEvent = handler),
    },
    () => () => undefined,
  );

  function tapView({ tag, fiber }) {
    // Views have no position, and the tag keeps taps on two views from counting as a double tap.
    const touch = { identifier: 0, target: tag, pageX: tag * 100, pageY: 0 };
    dispatchEvent(fiber, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    dispatchEvent(fiber, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  }

  function typeIntoView({ tag, fiber }, text: string) {
    dispatchEvent(fiber, 'topChange', { target: tag, text, eventCount: 1 });
  }

  return { root, uiManager, tapView, typeIntoView, listViews: () => listDescendants(root) };
}
