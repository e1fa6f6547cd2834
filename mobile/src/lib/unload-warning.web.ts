/** Has the browser ask before the page is reloaded or closed, until the function returned is called. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  return () => window.removeEventListener("beforeunload", warn);
}
