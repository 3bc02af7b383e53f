/** Whether `target` is a DOM element that the user can scroll vertically. Website only. */
export function isScrollable(target: EventTarget): boolean {
  return (
    target instanceof Element &&
    target.scrollHeight > target.clientHeight &&
    getComputedStyle(target).overflowY === 'auto'
  );
}
