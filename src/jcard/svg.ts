type Attributes = Record<string, string | number | undefined>;

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Omits attributes whose value is `undefined`. `children` must already be escaped. */
export function createElement(name: string, attributes: Attributes, children = ''): string {
  const attributeList = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeMarkup(String(value))}"`);
  return `<${name}${attributeList.join('')}>${children}</${name}>`;
}

export function fillPath(d: string, fill: string): string {
  return createElement('path', { d, fill });
}

export function strokePath(d: string, stroke: string, strokeWidth: number): string {
  return createElement('path', { d, fill: 'none', stroke, 'stroke-width': strokeWidth });
}
