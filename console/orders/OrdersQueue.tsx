/** The console's third queue. It fills the window under the tabs, and scrolls itself. */
export function OrdersQueue() {
  return null;
}
