// 0.1.0 left customers' details here.
window.localStorage.removeItem('reads');

/** Records end with the tab, as the tokens do. */
export const cacheStorage = window.sessionStorage;
