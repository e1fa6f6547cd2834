export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = () => onChange(navigator.onLine);
  const events = ["online", "offline"];
  for (const event of events) window.addEventListener(event, report);
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
