const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Keeps text as text in HTML and XML. Control characters, which XML cannot carry, are dropped. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"'\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g, (character) => ENTITIES[character] ?? '');
}
