/** Replaces the page's loading text with the reason why the app cannot start. */
export function showStartupMessage(message: string): void {
  document.querySelector('#startup')?.classList.add('blocked');
  document.querySelector('#startup p')?.replaceChildren(message);
}
