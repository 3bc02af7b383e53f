/** `scope` is a page or a locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens beneath the current one stay in the DOM, and may hold the same text. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}
