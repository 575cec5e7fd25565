/** Has the browser ask before it reloads or closes the page. Gives a function that ends that. */
export function askBeforeUnloading(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
