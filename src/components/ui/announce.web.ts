// React Native Web's AccessibilityInfo announces nothing. The live region is in public/index.html.
export function announce(message: string): void {
  document.getElementById('announcements')?.replaceChildren(message);
}
